import { Modal, type ModalProps } from '@mantine/core';

import { useFocusRestoration } from '@/hooks/useFocusRestoration';
import { useIsPhone } from '@/hooks/useIsPhone';

/** A modal that is open while it is mounted. One with a `size` fills a phone's screen. */
export function Dialog(props: Omit<ModalProps, 'opened'>) {
  const isFullScreen = useIsPhone() && props.size !== undefined;
  useFocusRestoration();

  return <Modal opened fullScreen={isFullScreen} radius={isFullScreen ? 0 : 'xl'} {...props} />;
}

import { Modal, type ModalProps } from '@mantine/core';

import { useDialogProps } from '@/hooks/useDialogProps';
import { useIsPhone } from '@/hooks/useIsPhone';

/** A modal that is open while it is mounted. One with a `size` fills a phone's screen. */
export function Dialog({ onClose, ...modalProps }: Omit<ModalProps, 'opened'>) {
  const isFullScreen = useIsPhone() && modalProps.size !== undefined;
  const dialogProps = useDialogProps(onClose);

  return <Modal {...dialogProps} fullScreen={isFullScreen} radius={isFullScreen ? 0 : 'xl'} {...modalProps} />;
}

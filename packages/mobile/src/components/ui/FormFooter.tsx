import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Banner } from './Banner';
import { Column, Row } from './Layout';

/** A `Screen` footer that keeps a form's error beside its buttons, however far the form is scrolled. */
export function FormFooter({ errorMessage, children }: { errorMessage: string | undefined; children: ReactNode }) {
  useAnnouncement(errorMessage);
  return (
    <Column fill gap="sm">
      <Banner tone="danger" message={errorMessage} />
      <Row align="stretch">{children}</Row>
    </Column>
  );
}

import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs">
      <Icon name="error" size={16} color="danger" />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}

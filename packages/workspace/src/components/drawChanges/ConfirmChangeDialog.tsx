import { type DrawChangePreview, getErrorMessage } from '@featherline/shared';
import { Button, Skeleton, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Banner, Dialog, DialogFooter, LoadingState } from '@/components/ui';

import { ChangePreview } from './ChangePreview';

interface ConfirmChangeDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  previewQuery: { data: DrawChangePreview | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  mutation: { error: unknown; isPending: boolean };
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Shows the server's preview of a change to a published draw. It cannot be confirmed until the preview has loaded. */
export function ConfirmChangeDialog({
  previewQuery,
  mutation,
  cancelLabel = 'Cancel',
  ...props
}: ConfirmChangeDialogProps) {
  const retryButton = (
    <Button variant="light" size="xs" onClick={() => previewQuery.refetch()}>
      Retry
    </Button>
  );

  return (
    <Dialog title={props.title} size="lg" onClose={props.onClose}>
      <Stack>
        <Text size="sm">{props.description}</Text>
        {previewQuery.isFetching && (
          <LoadingState>
            <Skeleton height={200} radius="lg" />
          </LoadingState>
        )}
        {previewQuery.data && <ChangePreview preview={previewQuery.data} />}
        {props.children}
        <Banner
          tone="danger"
          message={previewQuery.error !== null && getErrorMessage(previewQuery.error)}
          action={retryButton}
        />

        <DialogFooter error={mutation.error !== null && getErrorMessage(mutation.error)}>
          <Button variant="light" onClick={props.onClose}>
            {cancelLabel}
          </Button>
          <Button
            variant={props.isDestructive ? 'danger' : 'filled'}
            disabled={!previewQuery.data}
            loading={mutation.isPending}
            onClick={props.onConfirm}
          >
            {props.confirmLabel}
          </Button>
        </DialogFooter>
      </Stack>
    </Dialog>
  );
}

import { Button, Checkbox, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { Dialog, DialogFooter } from '@/components/ui';
import { useDeleteAccountMutation } from '@/queries/accountDeletion';

export function FinalConfirmationDialog({ onClose }: { onClose: () => void }) {
  // Without the checkbox, a double click on the first dialog's button could also confirm this one.
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deleteAccount = useDeleteAccountMutation();

  return (
    <Dialog title="Delete it permanently?" onClose={onClose}>
      <Stack>
        <Text size="sm" c="dimmed">
          If you sign in again, you’ll start with a new, empty profile.
        </Text>
        <Checkbox
          label="I understand that this can’t be undone"
          checked={isAcknowledged}
          onChange={(event) => setIsAcknowledged(event.currentTarget.checked)}
        />
        <DialogFooter error={deleteAccount.error?.message}>
          <Button variant="light" disabled={deleteAccount.isPending} onClick={onClose}>
            Keep account
          </Button>
          <Button
            variant="danger"
            disabled={!isAcknowledged}
            loading={deleteAccount.isPending}
            onClick={() => deleteAccount.mutate({})}
          >
            Delete permanently
          </Button>
        </DialogFooter>
      </Stack>
    </Dialog>
  );
}

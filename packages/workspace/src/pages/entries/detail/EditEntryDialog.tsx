import type { ManagedEntryResponse } from '@featherline/shared';
import { Text } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { EntryFields, TeamNameField } from '@/components/entries/EntryFields';
import {
  buildEntryRequest,
  buildEntryValues,
  type EntryFormValues,
  isNamesakeError,
} from '@/components/entries/entryForm';
import { FormDialog } from '@/components/ui';
import { useEditEntryMutation } from '@/queries/entries';
import { buildSubmitCallbacks, pickChangedFields } from '@/utils/forms';

export function EditEntryDialog({ entry, onClose }: { entry: ManagedEntryResponse; onClose: () => void }) {
  const [initialValues] = useState(() => buildEntryValues(entry));
  const form = useForm({ defaultValues: initialValues });
  const editEntry = useEditEntryMutation();

  function submitForm(values: EntryFormValues) {
    const body = pickChangedFields(buildEntryRequest(initialValues), buildEntryRequest(values));
    editEntry.mutate({ params: { path: { entryId: entry.id } }, body }, buildSubmitCallbacks(form, onClose));
  }

  return (
    <FormDialog
      title="Edit entry"
      size="lg"
      form={form}
      submitLabel="Save entry"
      isPending={editEntry.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {entry.isInPublishedDraw ? (
        <TeamNameField form={form} discipline={entry.discipline} />
      ) : (
        <>
          <Text size="sm" c="dimmed">
            A different name replaces that player. To fix a spelling, use the pencil on the player’s card.
          </Text>
          <EntryFields form={form} discipline={entry.discipline} hasNamesake={isNamesakeError(editEntry.error)} />
        </>
      )}
    </FormDialog>
  );
}

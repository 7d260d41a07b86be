import type { ManagedMemberResponse } from '@featherline/shared';
import { SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from 'react-hook-form';

import { DetailFields } from '@/components/entries/DetailFields';
import { buildDetailsRequest, buildDetailValues, type DetailValues } from '@/components/entries/entryForm';
import { FormDialog } from '@/components/ui';
import { useEditEntrantMutation } from '@/queries/entries';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

interface EditEntrantDialogProps {
  entryId: string;
  member: ManagedMemberResponse;
  onClose: () => void;
}

export function EditEntrantDialog({ entryId, member: { player, formData }, onClose }: EditEntrantDialogProps) {
  const form = useForm({ defaultValues: { name: formData?.name ?? player.name, ...buildDetailValues(formData) } });
  const editEntrant = useEditEntrantMutation();

  function submitForm({ name, ...details }: DetailValues & { name: string }) {
    editEntrant.mutate(
      { params: { path: { entryId, playerId: player.id } }, body: { name, ...buildDetailsRequest(details) } },
      buildSubmitCallbacks(form, onClose),
    );
  }

  return (
    <FormDialog
      title="Correct details"
      form={form}
      submitLabel="Save details"
      isPending={editEntrant.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput
        {...bindField(form, 'name', { required: 'Enter a name' })}
        label="Name"
        description="Changes apply to each of their entries in this tournament."
        data-autofocus
      />
      <SimpleGrid cols={2}>
        <DetailFields bindDetail={(name) => bindField(form, name)} />
      </SimpleGrid>
    </FormDialog>
  );
}

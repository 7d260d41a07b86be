import type { ManagedEntryResponse, MoveEntryRequest } from '@featherline/shared';
import { NativeSelect } from '@mantine/core';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useMoveEntryMutation } from '@/queries/entries';
import { bindField, buildCategoryOptions, buildSubmitCallbacks } from '@/utils/forms';

export function MoveEntryDialog({ entry, onClose }: { entry: ManagedEntryResponse; onClose: () => void }) {
  const otherCategories = useManagedEvent().categories.filter(({ id }) => id !== entry.categoryId);
  const form = useForm({ defaultValues: { categoryId: '' } });
  const moveEntry = useMoveEntryMutation();

  function submitForm(body: MoveEntryRequest) {
    moveEntry.mutate({ params: { path: { entryId: entry.id } }, body }, buildSubmitCallbacks(form, onClose));
  }

  return (
    <FormDialog
      title={`Move from ${entry.categoryName}`}
      form={form}
      submitLabel="Move entry"
      isPending={moveEntry.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NativeSelect
        {...bindField(form, 'categoryId', { required: 'Choose a category' })}
        label="New category"
        description="The entry keeps its status and paid mark, and loses its seed."
        data={buildCategoryOptions(otherCategories, 'Choose…')}
        data-autofocus
      />
    </FormDialog>
  );
}

import { type CategoryResponse, DISCIPLINES } from '@featherline/shared';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useForm, useWatch } from 'react-hook-form';

import { Banner, FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useCreateCategoryMutation, useUpdateCategoryMutation } from '@/queries/categories';
import { bindField, buildOptions, buildSubmitCallbacks } from '@/utils/forms';

import { buildCategoryFormValues, type CategoryFormValues, renameForDiscipline } from './categoryForm';
import { FormatFields } from './FormatFields';
import { RubbersField } from './RubbersField';

/** Edits `category`, or adds a new one without it. */
export function CategoryDialog({ category, onClose }: { category?: CategoryResponse; onClose: () => void }) {
  const eventId = useManagedEvent().id;
  const form = useForm({ defaultValues: buildCategoryFormValues(category) });
  const discipline = useWatch({ control: form.control, name: 'discipline' });
  const createCategory = useCreateCategoryMutation();
  const updateCategory = useUpdateCategoryMutation();

  function submitForm(body: CategoryFormValues) {
    const callbacks = buildSubmitCallbacks(form, onClose);
    if (category) updateCategory.mutate({ params: { path: { categoryId: category.id } }, body }, callbacks);
    else createCategory.mutate({ params: { path: { eventId } }, body }, callbacks);
  }

  function updateName() {
    form.setValue('name', renameForDiscipline(form.getValues('name'), form.getValues('discipline')));
  }

  return (
    <FormDialog
      title={category ? `Edit ${category.name}` : 'New category'}
      size="lg"
      form={form}
      submitLabel="Save category"
      isPending={createCategory.isPending || updateCategory.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {category?.hasPublishedDraw && (
        <Banner message="The draw is published, so the discipline, format and rubbers are fixed. New scoring applies to matches that haven’t started." />
      )}
      <SimpleGrid cols={2}>
        <NativeSelect
          {...bindField(form, 'discipline', { onChange: updateName })}
          label="Discipline"
          data={buildOptions(DISCIPLINES)}
          data-autofocus
        />
        <TextInput {...bindField(form, 'name')} label="Name" description="Keep it short, like “MS A”." />
      </SimpleGrid>
      {discipline === 'team' && <RubbersField form={form} />}
      <FormatFields form={form} />
    </FormDialog>
  );
}

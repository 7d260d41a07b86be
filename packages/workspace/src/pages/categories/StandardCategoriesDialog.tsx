import { type Discipline, DISCIPLINES, formatCount } from '@featherline/shared';
import { Checkbox, SimpleGrid, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useCreateCategoriesMutation } from '@/queries/categories';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

import {
  buildCategoryFormValues,
  buildStandardCategories,
  type CategoryFormValues,
  STANDARD_DISCIPLINES,
} from './categoryForm';
import { FormatFields } from './FormatFields';

/** The form's `name` holds the level that ends each category's name, so the server's errors for names land on it. */
export function StandardCategoriesDialog({ onClose }: { onClose: () => void }) {
  const form = useForm({ defaultValues: { ...buildCategoryFormValues(), name: '' } });
  const [disciplines, setDisciplines] = useState<Discipline[]>(STANDARD_DISCIPLINES);
  const createCategories = useCreateCategoriesMutation(useManagedEvent().id);

  function submitForm(values: CategoryFormValues) {
    createCategories.mutate(
      buildStandardCategories(values, disciplines, values.name),
      buildSubmitCallbacks(form, onClose),
    );
  }

  return (
    <FormDialog
      title="The usual five"
      size="lg"
      form={form}
      submitLabel={`Add ${formatCount(disciplines.length, 'category', 'categories')}`}
      isPending={createCategories.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Checkbox.Group label="Disciplines" value={disciplines} onChange={setDisciplines}>
        <SimpleGrid cols={{ base: 2, xs: 3 }} spacing="sm" mt={6}>
          {STANDARD_DISCIPLINES.map((discipline) => (
            <Checkbox key={discipline} value={discipline} label={DISCIPLINES[discipline].label} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      <TextInput
        {...bindField(form, 'name')}
        label="Level or age group (optional)"
        description="“A” gives MS A, WS A and so on. Add the five again for each level."
        data-autofocus
      />
      <FormatFields form={form} />
    </FormDialog>
  );
}

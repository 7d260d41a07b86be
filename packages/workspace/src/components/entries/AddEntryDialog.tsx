import { type CategoryResponse, formatPlayerNames } from '@featherline/shared';
import { NativeSelect } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, FormDialog } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useAddEntryMutation } from '@/queries/entries';
import { buildSubmitCallbacks } from '@/utils/forms';

import { EntryFields } from './EntryFields';
import {
  buildBlankEntryValues,
  buildEntryRequest,
  type EntryFormValues,
  isNamesakeError,
  resizePlayers,
} from './entryForm';

interface AddEntryDialogProps {
  initialCategory: CategoryResponse;
  onClose: () => void;
}

/** Stays open after each entry, so that a paper list can be typed in with the keyboard alone. */
export function AddEntryDialog({ initialCategory, onClose }: AddEntryDialogProps) {
  const { categories } = useManagedEvent();
  const [category, setCategory] = useState(initialCategory);
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const form = useForm({ defaultValues: buildBlankEntryValues(category.discipline) });
  const addEntry = useAddEntryMutation(category);

  useDidUpdate(() => form.setFocus(category.discipline === 'team' ? 'teamName' : 'players.0.name'), [addedNames]);

  function selectCategory(categoryId: string) {
    const selectedCategory = categories.find(({ id }) => id === categoryId) ?? category;
    const { players, isPaid } = form.getValues();
    const blankValues = buildBlankEntryValues(selectedCategory.discipline);
    setCategory(selectedCategory);
    // The first reset sets the default values, so that only typed text counts as an unsaved edit.
    form.reset(blankValues);
    form.reset(
      { ...blankValues, isPaid, players: resizePlayers(players, selectedCategory.discipline) },
      { keepDefaultValues: true },
    );
  }

  function submitForm(values: EntryFormValues) {
    addEntry.mutate(
      { params: { path: { categoryId: category.id } }, body: buildEntryRequest(values) },
      buildSubmitCallbacks(form, () => {
        form.reset(buildBlankEntryValues(category.discipline));
        setAddedNames([...addedNames, values.teamName || formatPlayerNames(values.players)]);
      }),
    );
  }

  return (
    <FormDialog
      title="Add entries"
      size="lg"
      form={form}
      submitLabel={category.hasPublishedDraw ? 'Add reserve' : 'Add entry'}
      cancelLabel="Done"
      isPending={addEntry.isPending}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <NativeSelect
        label="Category"
        description={
          category.hasPublishedDraw
            ? 'The draw is published, so a new entry waits as a reserve.'
            : 'Only names are needed. Press Enter to add an entry and start the next.'
        }
        data={categories.map(({ id, name, entryCount, maxEntries }) => ({
          value: id,
          label: `${name} · ${entryCount} of ${maxEntries}`,
        }))}
        value={category.id}
        onChange={(event) => selectCategory(event.currentTarget.value)}
      />
      <EntryFields form={form} discipline={category.discipline} hasNamesake={isNamesakeError(addEntry.error)} />
      {addedNames.length > 0 && !addEntry.isError && (
        <Banner tone="success" message={`Added ${addedNames.at(-1)} (${addedNames.length} so far)`} />
      )}
    </FormDialog>
  );
}

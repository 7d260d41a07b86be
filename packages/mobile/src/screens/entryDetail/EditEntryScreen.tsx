import { applyServerErrors, type EntryDetailResponse, type EntryFormResponse, joinDetails } from '@featherline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { entryFormSchema, parseEntryForm, toEntryFormValues } from '@/components/entries/entryForm';
import { EntryFormFields } from '@/components/entries/EntryFormFields';
import { FormFooter, NavigationBar, Screen, ScrollContent, Text, WriteButton } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useUpdateEntryMutation } from '@/queries/entries';
import { showToast } from '@/store/toast';
import { navigateBack } from '@/utils/navigation';

import { EntryLoader } from './EntryLoader';

const HEADER = <NavigationBar backIcon="close" title="Edit my details" />;

export function EditEntryScreen({ entryId }: { entryId: string }) {
  return (
    <EntryLoader entryId={entryId} header={HEADER}>
      {(entry) =>
        entry.formData ? (
          <EditEntryForm
            key={entry.members.find((member) => member.formData)?.player.id}
            entry={entry}
            formData={entry.formData}
          />
        ) : (
          <Redirect href={`/entries/${entryId}`} />
        )
      }
    </EntryLoader>
  );
}

function EditEntryForm({ entry, formData }: { entry: EntryDetailResponse; formData: EntryFormResponse }) {
  const form = useForm({ defaultValues: toEntryFormValues(formData), resolver: zodResolver(entryFormSchema) });
  const updateEntry = useUpdateEntryMutation();
  const { allowNavigation } = useDiscardWarning(form.formState.isDirty);
  const [firstMissingField] = entry.missingFields;

  useEffect(() => {
    if (firstMissingField) form.setFocus(firstMissingField);
  }, [form, firstMissingField]);

  function handleSaved(): void {
    showToast('Details saved');
    allowNavigation();
    navigateBack();
  }

  const submitForm = form.handleSubmit((values) =>
    updateEntry.mutate(
      { params: { path: { entryId: entry.id } }, body: { formData: parseEntryForm(values) } },
      { onSuccess: handleSaved, onError: (error) => applyServerErrors(form, error, 'formData.') },
    ),
  );

  return (
    <Screen
      header={HEADER}
      footer={
        <FormFooter errorMessage={form.formState.errors.root?.message}>
          <WriteButton fill label="Save" isBusy={updateEntry.isPending} onPress={submitForm} />
        </FormFooter>
      }
    >
      <ScrollContent>
        <Text color="textMuted">
          {joinDetails(entry.eventName, entry.categoryName)}. Only the organisers see your phone number and birth year.
        </Text>
        <FormProvider {...form}>
          <EntryFormFields />
        </FormProvider>
      </ScrollContent>
    </Screen>
  );
}

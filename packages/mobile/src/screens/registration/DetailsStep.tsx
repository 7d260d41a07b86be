import { applyServerErrors } from '@featherline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { entryFormSchema } from '@/components/entries/entryForm';
import { EntryFormFields } from '@/components/entries/EntryFormFields';
import { formatCategoryTitle } from '@/components/entries/entryLabels';
import { MAX_NAME_LENGTH } from '@/components/profile/personalDetails';
import { Button, FormTextField } from '@/components/ui';
import type { RegistrationDraft } from '@/store/registrationDrafts';

import { StepScreen } from './StepScreen';
import type { StepProps } from './useRegistrationFlow';

const playerDetailsSchema = entryFormSchema.extend({ teamName: z.string() });
const teamDetailsSchema = entryFormSchema.extend({ teamName: z.string().trim().min(1, 'Enter your team’s name') });

export function DetailsStep({ flow, category }: StepProps) {
  const { submitError } = flow;
  const isTeam = category.discipline === 'team';
  const form = useForm({
    defaultValues: flow.draft.details,
    resolver: zodResolver(isTeam ? teamDetailsSchema : playerDetailsSchema),
  });
  const saveDetails = useEffectEvent((details: RegistrationDraft['details']) => flow.updateDraft({ details }));

  useEffect(() => {
    if (submitError) applyServerErrors(form, submitError, 'formData.');
  }, [form, submitError]);

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDetails({ ...values }) }),
    [form],
  );

  return (
    <StepScreen
      flow={flow}
      title="Your details"
      description={`${formatCategoryTitle(category.name, category.discipline)}. Only the organisers see your phone number and birth year.`}
      errorMessage={form.formState.errors.root?.message}
      primaryButton={<Button fill label="Continue" onPress={form.handleSubmit(flow.openNextStep)} />}
    >
      {isTeam && (
        <FormTextField
          control={form.control}
          name="teamName"
          label="Team name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <FormProvider {...form}>
        <EntryFormFields />
      </FormProvider>
    </StepScreen>
  );
}

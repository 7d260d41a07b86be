import { applyServerErrors } from '@featherline/shared';
import { useForm } from 'react-hook-form';

import { Banner, Button, FormTextField } from '@/components/ui';
import { useUpdateProfileMutation } from '@/queries/account';

import { StepHeading } from './StepHeading';

export function NameStep({ onSaved }: { onSaved: () => void }) {
  const form = useForm({ defaultValues: { displayName: '' } });
  const updateProfile = useUpdateProfileMutation();

  const submitForm = form.handleSubmit((body) =>
    updateProfile.mutate({ body }, { onSuccess: onSaved, onError: (error) => applyServerErrors(form, error) }),
  );

  return (
    <>
      <StepHeading icon="person" title="What’s your name?">
        Other players see it in draws, results and sessions.
      </StepHeading>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Banner tone="danger" message={form.formState.errors.root?.message} />
      <Button label="Continue" isBusy={updateProfile.isPending} onPress={submitForm} />
    </>
  );
}

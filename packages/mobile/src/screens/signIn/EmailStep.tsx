import { applyServerErrors } from '@featherline/shared';
import { useForm } from 'react-hook-form';

import { Banner, Button, FormTextField } from '@/components/ui';
import { useRequestCodeMutation } from '@/queries/account';

import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const form = useForm({ defaultValues: { email: initialEmail } });
  const requestCode = useRequestCodeMutation();
  const formError = form.formState.errors.root?.message;

  const submitForm = form.handleSubmit(({ email }) =>
    requestCode.mutate(
      { body: { email } },
      { onSuccess: () => onCodeSent(email.trim()), onError: (error) => applyServerErrors(form, error) },
    ),
  );

  return (
    <>
      <StepHeading icon="shuttle" title="Sign in">
        We’ll email you a 6-digit code. If you’re new here, this creates your account.
      </StepHeading>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Banner tone="danger" message={formError} />
      <Button label={formError ? 'Retry' : 'Send code'} isBusy={requestCode.isPending} onPress={submitForm} />
    </>
  );
}

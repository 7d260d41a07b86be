import { applyServerErrors } from '@featherline/shared';
import { Button, TextInput } from '@mantine/core';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/queries/account';

import { SignInCard } from './SignInCard';

export function SignInPage() {
  const form = useForm({ defaultValues: { email: '' } });
  const { errors } = form.formState;
  const requestCode = useRequestCodeMutation();

  if (requestCode.isSuccess) return <CodeForm email={form.getValues('email')} onRestart={requestCode.reset} />;

  return (
    <SignInCard
      title="Sign in"
      message="We’ll email you a 6-digit code. It’s the same account as in the app."
      onSubmit={form.handleSubmit((body) =>
        requestCode.mutate({ body }, { onError: (error) => applyServerErrors(form, error) }),
      )}
    >
      <TextInput
        {...form.register('email')}
        label="Email address"
        type="email"
        autoComplete="email"
        size="md"
        autoFocus
        error={errors.email?.message}
      />
      <Banner tone="danger" message={errors.root?.message} />
      <Button type="submit" size="md" loading={requestCode.isPending}>
        Send code
      </Button>
    </SignInCard>
  );
}

function CodeForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const form = useForm({ defaultValues: { code: '' } });
  const verifyCode = useVerifyCodeMutation();

  return (
    <SignInCard
      title="Check your email"
      message={
        <>
          Enter the 6-digit code we sent to <strong>{email}</strong>
        </>
      }
      onSubmit={form.handleSubmit(({ code }) => verifyCode.mutate({ body: { email, code } }))}
    >
      <TextInput
        {...form.register('code')}
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
        size="md"
        autoFocus
        error={verifyCode.error?.message}
      />
      <Button type="submit" size="md" loading={verifyCode.isPending}>
        Sign in
      </Button>
      <Button variant="light" size="md" onClick={onRestart}>
        Get a new code
      </Button>
    </SignInCard>
  );
}

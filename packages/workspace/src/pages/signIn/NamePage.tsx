import { Button, TextInput } from '@mantine/core';
import { useForm } from 'react-hook-form';

import { useUpdateProfileMutation } from '@/queries/account';

import { SignInCard } from './SignInCard';

export function NamePage() {
  const form = useForm({ defaultValues: { displayName: '' } });
  const updateProfile = useUpdateProfileMutation();

  return (
    <SignInCard
      title="What’s your name?"
      message="Players and fellow organisers see it."
      onSubmit={form.handleSubmit((body) => updateProfile.mutate({ body }))}
    >
      <TextInput
        {...form.register('displayName')}
        label="Your name"
        autoComplete="name"
        size="md"
        autoFocus
        error={updateProfile.error?.message}
      />
      <Button type="submit" size="md" loading={updateProfile.isPending}>
        Continue
      </Button>
    </SignInCard>
  );
}

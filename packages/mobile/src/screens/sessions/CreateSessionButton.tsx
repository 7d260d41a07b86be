import { router } from 'expo-router';

import { type ButtonProps, WriteButton } from '@/components/ui';

export function CreateSessionButton(props: Partial<ButtonProps>) {
  return (
    <WriteButton
      requiresName
      icon="add"
      label="Create session"
      signInDescription="your new session"
      onPress={() => router.push('/sessions/new')}
      {...props}
    />
  );
}

import { router } from 'expo-router';

import { WriteButton } from '@/components/ui';

export function AddMatchButton({ sessionId, fill }: { sessionId: string; fill?: boolean }) {
  return (
    <WriteButton
      fill={fill}
      variant="secondary"
      label="Add match"
      onPress={() => router.push(`/sessions/${sessionId}/matches/new`)}
    />
  );
}

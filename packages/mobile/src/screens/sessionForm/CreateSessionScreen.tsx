import type { SessionResponse } from '@featherline/shared';
import { router } from 'expo-router';

import { useCreateSessionMutation } from '@/queries/sessions';
import { requestPushPermission } from '@/store/push';
import { deviceTimeZone } from '@/utils/deviceTimeZone';

import { SessionForm } from './SessionForm';
import { buildNewSessionValues } from './sessionFormValues';

function handleCreated(session: SessionResponse): void {
  router.replace(`/sessions/${session.id}`);
  requestPushPermission();
}

export function CreateSessionScreen() {
  const createSession = useCreateSessionMutation();
  return (
    <SessionForm
      title="New session"
      submitLabel="Create session"
      defaultValues={buildNewSessionValues()}
      saveSession={(fields) => createSession.mutateAsync({ body: { ...fields, timeZone: deviceTimeZone } })}
      onSaved={handleCreated}
    />
  );
}

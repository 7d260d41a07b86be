import { formatForeignTimeZone, type SessionResponse } from '@featherline/shared';
import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/ui';
import { buildSessionRequest, useSessionQuery, useUpdateSessionMutation } from '@/queries/sessions';
import { navigateBack } from '@/utils/navigation';

import { SessionForm } from './SessionForm';
import { buildSessionValues } from './sessionFormValues';

const TITLE = 'Edit session';

export function EditSessionScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useSessionQuery(sessionId);
  const updateSession = useUpdateSessionMutation();

  return (
    <FormLoader title={TITLE} query={sessionQuery} errorTitle="Couldn’t load this session">
      {(session) => (
        <SessionForm
          title={TITLE}
          submitLabel="Save changes"
          scheduleNotice={buildScheduleNotice(session)}
          defaultValues={buildSessionValues(session)}
          saveSession={(body) => updateSession.mutateAsync({ ...buildSessionRequest(sessionId), body })}
          onSaved={navigateBack}
        />
      )}
    </FormLoader>
  );
}

function buildScheduleNotice({ attendeeCount, timeZone, startAt }: SessionResponse): string {
  const foreignTimeZone = formatForeignTimeZone(timeZone, startAt);
  const sentences = [
    attendeeCount > 1 && 'If you change the time or venue, we’ll tell everyone who has joined.',
    foreignTimeZone && `These times are in your current time zone, not ${foreignTimeZone}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

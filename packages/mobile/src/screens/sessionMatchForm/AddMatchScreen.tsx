import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/ui';
import { useAddMatchMutation } from '@/queries/sessionMatches';
import { buildSessionRequest, useSessionQuery } from '@/queries/sessions';

import { MatchForm } from './MatchForm';

const TITLE = 'Add match';

export function AddMatchScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useSessionQuery(sessionId);
  const addMatch = useAddMatchMutation();

  return (
    <FormLoader title={TITLE} query={sessionQuery} errorTitle="Couldn’t load this session">
      {(session) => (
        <MatchForm
          title={TITLE}
          session={session}
          saveMatch={(body) => addMatch.mutateAsync({ ...buildSessionRequest(sessionId), body })}
        />
      )}
    </FormLoader>
  );
}

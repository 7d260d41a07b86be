import { ApiError, describeMatch, type MatchResponse, type SessionResponse } from '@featherline/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FormLoader } from '@/components/ui';
import { useMatchQuery } from '@/queries/matches';
import { buildSessionMatchRequest, useUpdateMatchMutation } from '@/queries/sessionMatches';
import { useSessionQuery } from '@/queries/sessions';
import { requestConfirmation } from '@/store/confirmation';

import { MatchForm } from './MatchForm';
import type { MatchFields } from './matchFormValues';

const LOADER_PROPS = { title: 'Edit match', errorTitle: 'Couldn’t load this match' };

export function EditMatchScreen() {
  const { sessionId, matchId } = useLocalSearchParams<{ sessionId: string; matchId: string }>();
  const sessionQuery = useSessionQuery(sessionId);
  const matchQuery = useMatchQuery(matchId);

  return (
    <FormLoader {...LOADER_PROPS} query={sessionQuery}>
      {(session) => (
        <FormLoader {...LOADER_PROPS} query={matchQuery}>
          {(match) => <MatchEditor session={session} match={match} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}

function MatchEditor({ session, match }: { session: SessionResponse; match: MatchResponse }) {
  // The form's values come from this version; sending a later one would overwrite a change unseen.
  const [initialMatch] = useState(match);
  const updateMatch = useUpdateMatchMutation();

  async function saveMatch(fields: MatchFields, version = initialMatch.version): Promise<void> {
    try {
      await updateMatch.mutateAsync({
        ...buildSessionMatchRequest(session.id, match.id),
        body: { ...fields, version },
      });
    } catch (error) {
      const currentMatch = error instanceof ApiError && error.match;
      if (!currentMatch || !(await confirmOverwrite(currentMatch))) throw error;
      await saveMatch(fields, currentMatch.version);
    }
  }

  const title = initialMatch.status === 'live' ? 'Enter score' : LOADER_PROPS.title;
  return <MatchForm title={title} session={session} match={initialMatch} saveMatch={saveMatch} />;
}

function confirmOverwrite(currentMatch: MatchResponse): Promise<boolean> {
  return requestConfirmation({
    title: 'This match was changed on another device',
    message: `${describeMatch(currentMatch)}.`,
    confirmLabel: 'Replace with mine',
    isDestructive: true,
  });
}

import { formatTime, type MatchResponse } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { isActivePhase, type SessionPhase } from '@/components/sessions/sessionPhase';
import type { SessionProps } from '@/components/sessions/types';
import { CardList, EmptyState, QueryState } from '@/components/ui';
import { useSessionMatchesQuery } from '@/queries/sessionMatches';
import { refetchSession } from '@/queries/sessions';
import type { ListSection } from '@/utils/sections';

import { AddMatchButton } from './AddMatchButton';
import { MatchSheet, OpenMatchActions } from './MatchActions';
import { NextUpCard } from './NextUpCard';

const EMPTY_MESSAGES: Record<SessionPhase, string> = {
  upcoming: 'Scores will show here once play starts.',
  in_progress: 'Line-ups and scores will show here.',
  done: 'No scores were recorded at this session.',
  cancelled: 'This session was cancelled.',
};

export function MatchesTab({ session, phase }: SessionProps) {
  const matchesQuery = useSessionMatchesQuery(session.id);
  const [managedMatchId, setManagedMatchId] = useState<string>();
  const managedMatch = matchesQuery.data?.find(({ id }) => id === managedMatchId);
  const canManage = session.myAttendance === 'hosting' && phase !== 'cancelled';
  const hostHeader = isActivePhase(phase) ? (
    <NextUpCard session={session} />
  ) : (
    <AddMatchButton sessionId={session.id} />
  );

  function renderMatch(match: MatchResponse) {
    const timeLabel = match.startedAt && formatTime(match.startedAt, session.timeZone);
    // The key makes the memoised row of an open match change to "Not finished" when the session ends.
    return (
      <>
        <MatchRow key={phase} match={match} timeLabel={timeLabel} onOpen={canManage ? setManagedMatchId : undefined} />
        {canManage && match.status === 'live' && (
          <OpenMatchActions key={match.id} sessionId={session.id} match={match} />
        )}
      </>
    );
  }

  return (
    <QueryState query={matchesQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load the matches">
      {(matches) => (
        <>
          <CardList
            query={{ refetch: () => refetchSession(session.id) }}
            header={canManage && hostHeader}
            sections={buildSections(matches, { session, phase })}
            renderItem={renderMatch}
            emptyState={<EmptyState icon="scoreboard" title="No matches" message={EMPTY_MESSAGES[phase]} />}
          />
          {managedMatch && (
            <MatchSheet sessionId={session.id} match={managedMatch} onClose={() => setManagedMatchId(undefined)} />
          )}
        </>
      )}
    </QueryState>
  );
}

function buildSections(matches: MatchResponse[], { session, phase }: SessionProps): ListSection<MatchResponse>[] {
  const isOnCourt = (match: MatchResponse) => match.status === 'live' && isActivePhase(phase);
  return [
    { title: 'On court', items: matches.filter(isOnCourt) },
    {
      title: 'Played',
      action: { label: 'Summary', onPress: () => router.push(`/sessions/${session.id}/summary`) },
      items: matches.filter((match) => !isOnCourt(match)),
    },
  ];
}

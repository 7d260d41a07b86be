import {
  flattenPages,
  formatForeignTimeZone,
  formatTime,
  formatWeekdayDate,
  getMatchDate,
  isMatchComplete,
  joinDetails,
  type MatchPeriod,
  type MatchResponse,
} from '@featherline/shared';
import { useState } from 'react';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { NextMatchCard } from '@/components/matches/NextMatchCard';
import { SubscribedMatchRow } from '@/components/matches/SubscribedMatchRow';
import {
  CardList,
  EmptyState,
  HeaderContent,
  NavigationBar,
  QueryState,
  Screen,
  SegmentedControl,
  SignInGate,
} from '@/components/ui';
import { useOwnMatchesQuery } from '@/queries/personalArea';
import { groupIntoSections } from '@/utils/sections';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Played' },
] as const;

const EMPTY_TEXTS = {
  upcoming: { title: 'No matches coming up', message: 'Your matches appear here once the draw is published.' },
  past: { title: 'No matches played yet', message: 'Your results from tournaments and sessions appear here.' },
};

export function OwnMatchesScreen() {
  const [period, setPeriod] = useState<MatchPeriod>('upcoming');
  return (
    <Screen
      header={
        <>
          <NavigationBar title="My matches" />
          <HeaderContent>
            <SegmentedControl options={PERIODS} value={period} onChange={setPeriod} />
          </HeaderContent>
        </>
      }
    >
      <SignInGate icon="calendar" title="See when you’re on court" message="Sign in to see your schedule and results.">
        <MatchList key={period} period={period} />
      </SignInGate>
    </Screen>
  );
}

function MatchList({ period }: { period: MatchPeriod }) {
  const matchesQuery = useOwnMatchesQuery(period);
  return (
    <QueryState query={matchesQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load your matches">
      {(data) => (
        <CardList
          query={matchesQuery}
          header={period === 'upcoming' && <NextMatchCard />}
          sections={groupIntoSections(flattenPages(data), getSectionTitle)}
          renderItem={(match) => <OwnMatchRow match={match} />}
          emptyState={<EmptyState icon="calendar" {...EMPTY_TEXTS[period]} />}
        />
      )}
    </QueryState>
  );
}

function getSectionTitle(match: MatchResponse): string {
  const date = getMatchDate(match);
  return date ? joinDetails(formatWeekdayDate(date), formatForeignTimeZone(match.timeZone)) : 'Time to be confirmed';
}

function OwnMatchRow({ match }: { match: MatchResponse }) {
  const timeAndCourt = joinDetails(match.scheduledAt && formatTime(match.scheduledAt, match.timeZone), match.court);
  return <SubscribedMatchRow match={match} timeLabel={isMatchComplete(match) ? null : timeAndCourt} />;
}

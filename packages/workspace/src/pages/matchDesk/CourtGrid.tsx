import { type CourtResponse, joinDetails, type MatchDeskResponse, type MatchResponse } from '@featherline/shared';
import { Card, Group, Text, Title } from '@mantine/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { MatchSides } from '@/components/matches/MatchSummary';
import { CategoryTag, LiveTag, Section, Tag } from '@/components/ui';
import { buildOverflowCourt } from '@/rules/activeCourts';
import { suggestMatchesByCourt } from '@/rules/courtSuggestions';

import { CalledCourtActions, FreeCourtActions, LiveCourtActions } from './CourtActions';
import type { DeskControls } from './deskControls';
import { formatPlannedStart } from './deskLabels';
import classes from './MatchDesk.module.css';

const COURT_STATES = ['live', 'called', 'free'] as const;

const STATE_TAGS = {
  live: <LiveTag />,
  called: <Tag label="Called" tone="warning" />,
  free: <Tag label="Free" tone="primary" />,
};

const STATE_ACTIONS = { live: LiveCourtActions, called: CalledCourtActions, free: FreeCourtActions };

export function CourtGrid({ desk, controls }: { desk: MatchDeskResponse; controls: DeskControls }) {
  const suggestions = suggestMatchesByCourt(desk);
  const courts = [...desk.courts, ...desk.otherActiveMatches.map(buildOverflowCourt)];
  const stateCounts = COURT_STATES.map((state) => {
    const courtCount = courts.filter((court) => court.state === state).length;
    return courtCount > 0 && `${courtCount} ${state}`;
  });

  const summary = (
    <Text size="sm" fw={500} c="dimmed" lh="36px">
      {joinDetails(...stateCounts)}
    </Text>
  );

  return (
    <Section title="Courts" action={summary}>
      <div className={classes.courts}>
        {courts.map((court) => (
          <CourtCard
            key={court.match?.id ?? court.name}
            court={court}
            match={court.match ?? suggestions.get(court.name)}
            serverTime={desk.serverTime}
            controls={controls}
          />
        ))}
      </div>
    </Section>
  );
}

interface CourtCardProps {
  court: CourtResponse;
  /** The court's match or, on a free court, the suggested one. */
  match: MatchResponse | undefined;
  serverTime: string;
  controls: DeskControls;
}

function CourtCard({ court, match, serverTime, controls }: CourtCardProps) {
  const stateChangedAt = court.calledAt ?? court.match?.startedAt;
  const Actions = STATE_ACTIONS[court.state];

  return (
    <Card
      component="article"
      aria-label={court.name}
      className={classes.court}
      data-state={match ? court.state : 'idle'}
    >
      <Group gap={8}>
        <Title order={3} fz="md" fw={800} flex={1}>
          {court.name}
        </Title>
        {stateChangedAt && (
          <Text size="xs" fw={600} c="dimmed">
            {differenceInMinutes(serverTime, stateChangedAt)} min
          </Text>
        )}
        {STATE_TAGS[court.state]}
      </Group>

      {match ? (
        <>
          <Group gap={8}>
            <CategoryTag name={match.categoryName} discipline={match.discipline} />
            <Text size="xs" fw={500} c="dimmed" flex={1}>
              {joinDetails(match.round, court.state === 'free' && formatPlannedStart(match))}
            </Text>
          </Group>
          <MatchSides match={match} />
          <Group gap={6} mt="auto" wrap="nowrap">
            <Actions key={match.id} match={match} courtName={court.name} controls={controls} />
          </Group>
        </>
      ) : (
        <Text size="sm" c="dimmed" m="auto">
          No match is ready
        </Text>
      )}
    </Card>
  );
}

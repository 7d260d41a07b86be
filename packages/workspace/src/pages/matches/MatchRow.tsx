import { describeMatch, formatDateTime, isMatchComplete, type MatchResponse } from '@featherline/shared';
import { Button, Group, Text } from '@mantine/core';
import { mdiCalendarClockOutline } from '@mdi/js';
import { memo } from 'react';

import { MatchSides, MatchStatusTag } from '@/components/matches/MatchSummary';
import { CategoryTag, IconButton } from '@/components/ui';
import { acceptsScores, hasBothSides } from '@/rules/matchReadiness';

import classes from './MatchRow.module.css';

interface MatchRowProps {
  match: MatchResponse;
  onOpenResult: (match: MatchResponse) => void;
  /** Undefined for a scorer, who cannot schedule. */
  onOpenSchedule: ((match: MatchResponse) => void) | undefined;
}

export const MatchRow = memo(function MatchRow({ match, onOpenResult, onOpenSchedule }: MatchRowProps) {
  return (
    <article aria-label={describeMatch(match)} className={classes.row}>
      <Group gap={8} className={classes.heading}>
        <CategoryTag name={match.categoryName} discipline={match.discipline} />
        <Text size="xs" fw={500} c="dimmed">
          {match.round}
        </Text>
        <MatchStatusTag match={match} />
      </Group>

      <div className={classes.sides}>
        <MatchSides match={match} />
      </div>

      <div className={classes.time}>
        <Text size="sm" fw={match.scheduledAt ? 600 : 400} c={match.scheduledAt ? undefined : 'dimmed'}>
          {match.scheduledAt ? formatDateTime(match.scheduledAt, match.timeZone) : 'No time set'}
        </Text>
        <Text size="xs" c="dimmed">
          {match.court}
        </Text>
      </div>

      <Group gap={4} wrap="nowrap" justify="flex-end" className={classes.actions}>
        {onOpenSchedule && match.status === 'scheduled' && (
          <IconButton label="Set time and court" icon={mdiCalendarClockOutline} onClick={() => onOpenSchedule(match)} />
        )}
        {hasBothSides(match) && (
          <Button variant={isMatchComplete(match) ? 'subtle' : 'light'} onClick={() => onOpenResult(match)}>
            {getResultActionLabel(match)}
          </Button>
        )}
      </Group>
    </article>
  );
});

function getResultActionLabel(match: MatchResponse): string {
  if (!acceptsScores(match)) return 'Open tie';
  return isMatchComplete(match) ? 'Correct' : 'Enter result';
}

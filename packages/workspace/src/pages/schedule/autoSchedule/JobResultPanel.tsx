import { formatCount, type ScheduleBoardResponse, type ScheduleJobResult } from '@featherline/shared';
import { Button, Card, Stack } from '@mantine/core';
import { Link } from 'react-router';

import { formatRound } from '@/components/matches/matchLabels';
import { Banner, RowList, RowText, Section } from '@/components/ui';

import { formatDuration } from '../scheduleLabels';
import { OverflowAdvice } from '../setup/OverflowAdvice';

export function JobResultPanel({ board, result }: { board: ScheduleBoardResponse; result: ScheduleJobResult }) {
  const { movedCount, unscheduledCount, overflowMinutes, expectedConflictCount, infeasiblePinMatchIds } = result;
  const infeasiblePinNames = board.matches
    .filter((match) => infeasiblePinMatchIds.includes(match.id))
    .map((match) => `${match.categoryName} ${formatRound(match)}`);

  return (
    <Section title="Result">
      {unscheduledCount === 0 ? (
        <Banner tone="success" message="Every match fits" />
      ) : (
        <>
          <Banner
            tone="warning"
            message={`${formatCount(unscheduledCount, 'match doesn’t', 'matches don’t')} fit: you’re ${formatDuration(overflowMinutes)} short`}
          />
          <Card padding={14}>
            <Stack gap="xs">
              <OverflowAdvice settings={board.settings} overflowMinutes={overflowMinutes} />
              <Button component={Link} to="../schedule/setup" variant="light">
                Courts and hours
              </Button>
            </Stack>
          </Card>
        </>
      )}
      {infeasiblePinNames.length > 0 && (
        <Banner
          tone="warning"
          message={`Pinned before the earlier rounds can finish: ${infeasiblePinNames.join(', ')}. Unpin or move later.`}
        />
      )}
      <RowList>
        <RowText
          title={
            movedCount === 0 ? 'Nothing needs to move' : formatCount(movedCount, 'match changes', 'matches change')
          }
          detail={movedCount > 0 && 'A dot marks a new time or court.'}
        />
        <RowText
          title={
            expectedConflictCount === 0
              ? 'No short rests expected'
              : `Short rests expected: ${expectedConflictCount.toFixed(1)}`
          }
          detail="An average for the later rounds, where it depends on who wins."
        />
      </RowList>
    </Section>
  );
}

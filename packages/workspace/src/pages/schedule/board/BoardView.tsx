import {
  formatCalendarDate,
  formatForeignTimeZone,
  formatTime,
  formatWeekdayDate,
  type ScheduleBoardResponse,
} from '@featherline/shared';
import { Box, Group, SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { ChipSelect, StatCard } from '@/components/ui';

import classes from './BoardView.module.css';
import type { BoardViewState } from './useBoardView';

interface BoardViewProps {
  board: ScheduleBoardResponse;
  view: BoardViewState;
  toolbar?: ReactNode;
  /** Names the side panel where the screen is too narrow to show it beside the board. */
  asideLabel: string;
  aside: ReactNode;
  children: ReactNode;
}

/** The summary figures, day chips and side panel around a `BoardGrid`. */
export function BoardView({ board, view, toolbar, asideLabel, aside, children }: BoardViewProps) {
  const dayOptions = view.dates.map((date) => ({ value: date, label: formatWeekdayDate(date) }));

  return (
    <div className={classes.layout} data-pane={view.pane}>
      <SegmentedControl
        className={classes.paneSwitch}
        aria-label="View"
        size="md"
        data={[
          { value: 'board', label: 'Board' },
          { value: 'aside', label: asideLabel },
        ]}
        value={view.pane}
        onChange={view.setPane}
      />
      <SummaryStats board={board} date={view.date} />
      <Stack gap="sm" className={classes.board}>
        <Group gap={8} wrap="nowrap">
          <Box miw={0}>
            <ChipSelect label="Day" options={dayOptions} value={view.date} onChange={view.setDate} />
          </Box>
          <Text size="xs" c="dimmed" flex={1}>
            {formatForeignTimeZone(board.settings.timeZone, board.settings.days[0]?.startAt)}
          </Text>
          {toolbar}
        </Group>
        {children}
      </Stack>
      <Stack className={classes.aside}>{aside}</Stack>
    </div>
  );
}

function SummaryStats({ board: { summary, settings }, date }: { board: ScheduleBoardResponse; date: string }) {
  const day = summary.days.find((daySummary) => daySummary.date === date);

  return (
    <SimpleGrid cols={{ base: 2, sm: 4 }} spacing={10} className={classes.figures}>
      <StatCard label="Scheduled" value={`${summary.scheduledCount} of ${summary.matchCount}`} />
      <StatCard
        label={`${formatCalendarDate(date, 'EEEE')} finishes`}
        value={day?.finishesAt ? formatTime(day.finishesAt, settings.timeZone) : '–'}
      />
      <StatCard label="Court use" value={day?.finishesAt ? `${day.courtUsePercent}%` : '–'} />
      <StatCard
        label={summary.restWarningCount === 1 ? 'Rest warning' : 'Rest warnings'}
        value={summary.restWarningCount}
      />
    </SimpleGrid>
  );
}

import {
  type BoardConflict,
  type BoardMatch,
  type ConflictKind,
  formatDateTime,
  formatPlayerNames,
  formatTime,
  getCalendarDate,
  type PlayerSummary,
  type ScheduleBoardResponse,
  type SuggestedSlot,
} from '@featherline/shared';
import { Button, Card, Group, Pagination, Stack, Text, Title } from '@mantine/core';
import { mdiAlert, mdiCheckCircleOutline, mdiCrosshairsGps } from '@mdi/js';

import { Icon, IconButton, Section } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';

const PAGE_SIZE = 3;

const CONFLICT_TITLES: Record<ConflictKind, string> = {
  player_overlap: 'Two matches at once',
  short_rest: 'Short rest',
  feeder_order: 'Starts too early',
  court_double_booked: 'Court booked twice',
  outside_hours: 'Outside the hours',
  no_court: 'No court',
};

type ConflictGroup = BoardConflict & { key: string; otherPlayers: PlayerSummary[] };

interface ConflictListProps {
  board: ScheduleBoardResponse;
  onShow: (match: BoardMatch) => void;
  /** Without it, no move is suggested. */
  onMove?: (match: BoardMatch, slot: SuggestedSlot) => void;
}

/** The server lists one conflict per player. Those between the same two matches share a card. */
function groupConflicts(conflicts: BoardConflict[]): ConflictGroup[] {
  const groups = new Map<string, ConflictGroup>();
  for (const conflict of conflicts) {
    const key = [conflict.kind, conflict.matchId, conflict.otherMatchId].join('/');
    const group = groups.get(key);
    if (!group) groups.set(key, { ...conflict, key, otherPlayers: [] });
    else if (conflict.player) group.otherPlayers.push(conflict.player);
  }
  return [...groups.values()];
}

export function ConflictList(props: ConflictListProps) {
  const { conflicts, summary } = props.board;
  const { pageItems, pagination } = usePagedItems(groupConflicts(conflicts), PAGE_SIZE);
  const total = pagination.total > 1 && (
    <Text size="xs" c="dimmed">
      {summary.conflictCount} in all
    </Text>
  );

  return (
    <Section title="Needs attention" action={total}>
      {pageItems.map((conflict) => (
        <ConflictCard key={conflict.key} conflict={conflict} {...props} />
      ))}
      {conflicts.length === 0 && (
        <Card padding={14}>
          <Group gap={8} wrap="nowrap">
            <Icon path={mdiCheckCircleOutline} color="success" />
            <Text fz={13}>No clashes or short rests.</Text>
          </Group>
        </Card>
      )}
      <Pagination {...pagination} siblings={0} />
    </Section>
  );
}

function ConflictCard({ conflict, board, onShow, onMove }: ConflictListProps & { conflict: ConflictGroup }) {
  const { kind, message, otherPlayers, suggestion } = conflict;
  const match = board.matches.find(({ id }) => id === conflict.matchId);
  if (!match) return null;

  return (
    <Card padding={14} pt={6}>
      <Stack gap={4}>
        <Group gap={8} wrap="nowrap">
          <Icon path={mdiAlert} color="warning" />
          <Title order={3} fz="sm" flex={1}>
            {CONFLICT_TITLES[kind]}
          </Title>
          <IconButton label="Show on the board" icon={mdiCrosshairsGps} mr={-8} onClick={() => onShow(match)} />
        </Group>
        <Text fz={13} lh={1.35}>
          {message}
          {otherPlayers.length > 0 && ` This also affects ${formatPlayerNames(otherPlayers, ' and ')}.`}
        </Text>
        {onMove && suggestion && (
          <Button variant="light" fz={13} px={8} mt={4} onClick={() => onMove(match, suggestion)}>
            Move to {formatSuggestion(suggestion, match, board.settings.timeZone)}
          </Button>
        )}
        {onMove && !suggestion && (
          <Text size="xs" c="dimmed">
            No free slot solves this. Swap it with another match, or run Auto-schedule.
          </Text>
        )}
      </Stack>
    </Card>
  );
}

/** Names the day only if it is not the match's current one. */
function formatSuggestion({ scheduledAt, court }: SuggestedSlot, match: BoardMatch, timeZone: string): string {
  const isSameDay =
    getCalendarDate(scheduledAt, timeZone) === getCalendarDate(match.scheduledAt ?? scheduledAt, timeZone);
  return `${(isSameDay ? formatTime : formatDateTime)(scheduledAt, timeZone)}, ${court}`;
}

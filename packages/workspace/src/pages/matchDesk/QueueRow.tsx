import { joinDetails, type WaitingMatch } from '@featherline/shared';
import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiAccountGroupOutline, mdiBadminton, mdiBullhornOutline, mdiChevronDown, mdiTimerSand } from '@mdi/js';

import { formatPairing } from '@/components/matches/matchLabels';
import { MatchSummary } from '@/components/matches/MatchSummary';
import { ActionMenu, Icon } from '@/components/ui';
import { getColor } from '@/theme/theme';

import type { DeskMatchProps } from './deskControls';
import { describeUnavailability, formatPlannedStart } from './deskLabels';
import { useMatchActions } from './useMatchActions';

const REASON_ICONS = { on_court: mdiBadminton, called: mdiBullhornOutline, resting: mdiTimerSand };

export function QueueRow({ match, unavailablePlayers, isLineupMissing, controls }: WaitingMatch & DeskMatchProps) {
  const { isPending, dialogActions, callToCourt } = useMatchActions({ match, controls });
  const isCallable = !isLineupMissing && unavailablePlayers.every((player) => player.reason === 'resting');
  const waitingReasons = describeUnavailability(unavailablePlayers, controls.activeMatches, match.timeZone);
  const openTie = () => controls.openDialog('tie', match);

  const callActions = controls.freeCourtNames.map((courtName) => ({
    label: courtName === match.court ? `${courtName} (as scheduled)` : courtName,
    icon: mdiBullhornOutline,
    onClick: () => callToCourt(courtName),
  }));
  const callButton = (
    <Button variant="light" size="xs" rightSection={<Icon path={mdiChevronDown} size={16} />} loading={isPending}>
      Call
    </Button>
  );

  return (
    <Stack component="article" aria-label={formatPairing(match)} gap={6}>
      <MatchSummary match={match} />
      {waitingReasons.map(({ matchId, reason, message }) => (
        <Group key={matchId} gap={10} pl={2} wrap="nowrap" c={getColor('warning')}>
          <Icon path={REASON_ICONS[reason]} size={16} />
          <Text fz={13} fw={500} lh={1.3}>
            {message}
          </Text>
        </Group>
      ))}

      <Group gap={4} wrap="nowrap">
        <Text size="xs" fw={500} c="dimmed" flex={1}>
          {joinDetails(formatPlannedStart(match), match.court) || 'Not scheduled'}
        </Text>
        {isLineupMissing && (
          <Button variant="light" size="xs" onClick={openTie}>
            Line-up needed
          </Button>
        )}
        {isCallable && callActions.length > 0 && <ActionMenu label="Call" target={callButton} actions={callActions} />}
        <ActionMenu
          label="More actions"
          actions={[
            ...dialogActions,
            match.tieId !== null && { label: 'Team tie', icon: mdiAccountGroupOutline, onClick: openTie },
          ]}
        />
      </Group>
    </Stack>
  );
}

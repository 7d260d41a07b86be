import {
  formatGames,
  formatSideName,
  getMatchSide,
  getOpponent,
  type MatchResponse,
  type Side,
} from '@featherline/shared';
import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';

import { Icon } from '@/components/ui';
import { getLeftSide } from '@/rules/intervals';
import { chooseService, type PadState, swapEnds } from '@/rules/padState';
import { getGameScore, getLastGame, hasPoints, openNextGame } from '@/rules/rallyLog';
import {
  applyServiceChoice,
  computeService,
  getRequiredServingSide,
  getTrackedPlayerIds,
  type Service,
  type ServiceChoice,
} from '@/rules/serviceOrder';
import { dispatchPadAction } from '@/store/padSync';

import { CourtDiagram } from './CourtDiagram';
import { IntervalCard } from './IntervalCard';
import { OptionGroup } from './OptionGroup';
import classes from './UmpirePad.module.css';
import { UndoButton } from './UndoButton';

interface ServiceViewProps {
  pad: PadState;
  /** Set when the umpire is correcting the game in play. */
  currentService: Service | null;
  onClose: () => void;
}

/** Keeps each selected player who is on the right side, and otherwise takes that side's first. */
function completeChoice(match: MatchResponse, servingSide: Side, selection: Partial<ServiceChoice>): ServiceChoice {
  function selectPlayer(side: Side, selectedId: string | null | undefined) {
    const playerIds = getTrackedPlayerIds(match, side);
    return playerIds.find((id) => id === selectedId) ?? playerIds[0] ?? null;
  }

  return {
    servingSide,
    serverId: selectPlayer(servingSide, selection.serverId),
    receiverId: selectPlayer(getOpponent(servingSide), selection.receiverId),
  };
}

function getViewLabels({ match, games }: PadState) {
  const openGames = openNextGame(games, match.scoring);
  const gameNumber = openGames.length;
  const scores = games.map(getGameScore).filter(hasPoints);

  if (scores.length === gameNumber) {
    const caption = `${formatSideName(getMatchSide(match, 'A'))} ${formatGames(scores)}`;
    return { title: 'Who serves next?', caption, action: 'Continue' };
  }

  const gameWinner = getRequiredServingSide(openGames, match.scoring);
  if (!gameWinner) {
    return { title: 'After the toss', caption: 'As seen from your chair', action: 'Start match' };
  }
  return {
    title: `Game ${gameNumber - 1} won ${formatGames(scores.slice(-1), gameWinner)}`,
    caption: `by ${formatSideName(getMatchSide(match, gameWinner), ' and ')}`,
    action: `Start game ${gameNumber}`,
  };
}

/** Asks who serves and receives: before each game, after a score from the desk, and as a correction. */
export function ServiceView({ pad, currentService, onClose }: ServiceViewProps) {
  const { match } = pad;
  const [selection, setSelection] = useState<Partial<ServiceChoice>>(currentService ?? {});

  const games = openNextGame(pad.games, match.scoring);
  const leftSide = getLeftSide(games, match.scoring, pad.initialLeftSide);
  const requiredSide = getRequiredServingSide(games, match.scoring);
  const choice = completeChoice(match, requiredSide ?? selection.servingSide ?? 'A', selection);
  const service = computeService(applyServiceChoice(getLastGame(games), match, choice), match);
  const labels = getViewLabels(pad);

  function renderPlayerOptions(label: string, side: Side, field: 'serverId' | 'receiverId') {
    const { players } = getMatchSide(match, side);
    if (players.length !== 2) return null;
    return (
      <OptionGroup
        label={label}
        options={players.map((player) => ({ value: player.id, label: player.name }))}
        value={choice[field]}
        onChange={(playerId) => setSelection({ ...choice, [field]: playerId })}
      />
    );
  }

  function handleConfirm() {
    dispatchPadAction(match.id, (storedPad) => chooseService(storedPad, choice));
    onClose();
  }

  return (
    <div className={classes.serviceView}>
      <Stack gap="xs">
        <Group justify="space-between" wrap="nowrap" gap="xs">
          <div>
            <Title order={2} fz="lg" lh={1.25}>
              {labels.title}
            </Title>
            <Text size="sm" c="dimmed" lh={1.3}>
              {labels.caption}
            </Text>
          </div>
          <Button
            variant="light"
            px="xs"
            flex="none"
            leftSection={<Icon path={mdiSwapHorizontal} />}
            onClick={() => dispatchPadAction(match.id, swapEnds)}
          >
            Swap ends
          </Button>
        </Group>
        {pad.intervalEndsAt !== null && <IntervalCard pad={pad} endsAt={pad.intervalEndsAt} />}
        {service && <CourtDiagram match={match} service={service} leftSide={leftSide} />}
      </Stack>

      <Stack gap="sm" flex={1}>
        {!requiredSide && (
          <OptionGroup
            label="Serving side"
            options={[leftSide, getOpponent(leftSide)].map((side) => ({
              value: side,
              label: formatSideName(getMatchSide(match, side)),
            }))}
            value={choice.servingSide}
            onChange={(servingSide) => setSelection({ servingSide })}
          />
        )}
        {renderPlayerOptions('Server', choice.servingSide, 'serverId')}
        {renderPlayerOptions('Receiver', getOpponent(choice.servingSide), 'receiverId')}

        <div className={classes.serviceActions}>
          <Button size="lg" radius="lg" onClick={handleConfirm}>
            {labels.action}
          </Button>
          {!currentService && requiredSide && <UndoButton pad={pad} size="lg" radius="lg" />}
        </div>
      </Stack>
    </div>
  );
}

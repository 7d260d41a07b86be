import { formatGames, formatSideName, getMatchSide, getOpponent, getPoints, type Side } from '@featherline/shared';
import { Button, Group, Stack, Text, Title, UnstyledButton, VisuallyHidden } from '@mantine/core';

import { FittedText, Tag } from '@/components/ui';
import { getLeftSide } from '@/rules/intervals';
import { endInterval, type PadState, scoreRally } from '@/rules/padState';
import { getDecidingPoint, getGameScore, getLastGame } from '@/rules/rallyLog';
import type { Service } from '@/rules/serviceOrder';
import { dispatchPadAction } from '@/store/padSync';

import { CourtDiagram } from './CourtDiagram';
import { IntervalCard } from './IntervalCard';
import classes from './ScoringView.module.css';
import { UndoButton } from './UndoButton';

const DECIDING_POINT_LABELS = { game: 'Game point', match: 'Match point' };

export function ScoringView({ pad, service }: { pad: PadState; service: Service }) {
  const { match, games } = pad;
  const scores = games.map(getGameScore);
  const leftSide = getLeftSide(games, match.scoring, pad.initialLeftSide);

  return (
    <div className={classes.view}>
      <Stack gap="xs" className={classes.court}>
        <Group justify="space-between" gap="xs">
          <Title order={2}>Game {games.length}</Title>
          <Text fw={600} c="dimmed">
            {formatGames(scores.slice(0, -1), leftSide)}
          </Text>
        </Group>
        <div className={classes.layers}>
          <CourtDiagram match={match} service={service} leftSide={leftSide} />
          {pad.intervalEndsAt !== null && (
            <IntervalCard pad={pad} endsAt={pad.intervalEndsAt}>
              <Button size="lg" radius="lg" fullWidth onClick={() => dispatchPadAction(match.id, endInterval)}>
                Resume play
              </Button>
            </IntervalCard>
          )}
        </div>
      </Stack>

      {[leftSide, getOpponent(leftSide)].map((side) => (
        <ScoreButton key={side} pad={pad} side={side} isServing={side === service.servingSide} />
      ))}
      <UndoButton pad={pad} size="lg" radius="lg" className={classes.undo} />

      <VisuallyHidden role="status" aria-label="Score, server first">
        {formatGames(scores.slice(-1), service.servingSide)}
      </VisuallyHidden>
    </div>
  );
}

function ScoreButton({ pad, side, isServing }: { pad: PadState; side: Side; isServing: boolean }) {
  const { match, games } = pad;
  const matchSide = getMatchSide(match, side);
  const decidingPoint = getDecidingPoint(games, side, match.scoring);

  return (
    <UnstyledButton
      aria-label={`Point to ${formatSideName(matchSide, ' and ')}`}
      className={classes.scoreButton}
      mod={{ serving: isServing }}
      disabled={pad.intervalEndsAt !== null}
      onClick={() => dispatchPadAction(match.id, (storedPad) => scoreRally(storedPad, side, Date.now()))}
    >
      <span className={classes.tags}>
        {isServing && <Tag label="Serving" tone="brand" />}
        {decidingPoint && <Tag label={DECIDING_POINT_LABELS[decidingPoint]} tone="danger" />}
      </span>
      <span className={classes.points}>{getPoints(getGameScore(getLastGame(games)), side)}</span>
      <span className={classes.names}>
        {matchSide.players.map((player) => (
          <FittedText key={player.id} text={player.name} />
        ))}
      </span>
    </UnstyledButton>
  );
}

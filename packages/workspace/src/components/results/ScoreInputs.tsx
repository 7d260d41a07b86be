import {
  formatSideName,
  getGameWinner,
  getMatchSide,
  getMatchWinner,
  type MatchResponse,
  type Side,
  SIDES,
} from '@featherline/shared';
import { Input, Text } from '@mantine/core';
import { type KeyboardEvent, useEffect, useId, useRef } from 'react';

import { type GameValues, isScoreComplete, parseGames } from './resultValues';
import classes from './ScoreInputs.module.css';

const GAME_KEYS = { A: 'a', B: 'b' } as const;
const SEPARATOR_KEYS = [' ', '-', ',', '.', '/', ':'];

interface ScoreInputsProps {
  match: MatchResponse;
  games: GameValues[];
  getGameError: (gameIndex: number) => string | undefined;
  onChange: (games: GameValues[]) => void;
}

/** One row for each game. Focus advances when a score is complete, so "2115219" enters 21–15, 21–9. */
export function ScoreInputs({ match, games, getGameError, onChange }: ScoreInputsProps) {
  const errorIdPrefix = useId();
  const containerRef = useRef<HTMLDivElement>(null);
  const hasAutoAdvancedRef = useRef(false);

  const invalidGameIndex = games.findIndex((_, gameIndex) => getGameError(gameIndex));
  useEffect(() => {
    hasAutoAdvancedRef.current = false;
    containerRef.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }, [invalidGameIndex]);

  function focusInput(inputIndex: number) {
    containerRef.current?.querySelectorAll('input')[inputIndex]?.focus();
  }

  function changeScore(gameIndex: number, side: Side, text: string) {
    const score = text.replace(/\D/g, '');
    const newGames = games.map((game, index) => (index === gameIndex ? { ...game, [GAME_KEYS[side]]: score } : game));
    onChange(newGames);

    const isLastScore = side === 'B' && getMatchWinner(parseGames(newGames.slice(0, gameIndex + 1)), match.scoring);
    hasAutoAdvancedRef.current = !isLastScore && isScoreComplete(score, match.scoring.pointCap);
    if (hasAutoAdvancedRef.current) focusInput(getInputIndex(gameIndex, side) + 1);
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>, inputIndex: number) {
    const isBlank = event.currentTarget.value === '';
    const isSeparator = SEPARATOR_KEYS.includes(event.key);
    // A Tab or separator that directly follows an automatic advance would skip a score.
    const isRedundant = hasAutoAdvancedRef.current && (isSeparator || event.key === 'Tab');
    hasAutoAdvancedRef.current = false;

    if (isRedundant || isSeparator) event.preventDefault();
    if (isSeparator && !isRedundant && !isBlank) focusInput(inputIndex + 1);
    if (event.key === 'Backspace' && isBlank) focusInput(inputIndex - 1);
  }

  return (
    <div ref={containerRef} className={classes.games}>
      {games.map((game, gameIndex) => {
        const error = getGameError(gameIndex);
        const errorId = `${errorIdPrefix}-${gameIndex}`;
        const [score] = parseGames([game]);
        const gameWinner = score && getGameWinner(score, match.scoring);
        return (
          <div key={gameIndex} role="group" aria-label={`Game ${gameIndex + 1}`} className={classes.game}>
            <Text aria-hidden size="xs" fw={600} c="dimmed" className={classes.gameName}>
              Game {gameIndex + 1}
            </Text>
            {SIDES.map((side) => (
              <input
                key={side}
                className={classes.score}
                aria-label={`Game ${gameIndex + 1}, ${formatSideName(getMatchSide(match, side))}`}
                aria-invalid={error !== undefined}
                aria-describedby={error && errorId}
                data-won={gameWinner === side}
                data-autofocus={getInputIndex(gameIndex, side) === 0 || undefined}
                inputMode="numeric"
                autoComplete="off"
                maxLength={2}
                value={game[GAME_KEYS[side]]}
                onFocus={(event) => event.currentTarget.select()}
                onChange={(event) => changeScore(gameIndex, side, event.currentTarget.value)}
                onKeyDown={(event) => handleKeyDown(event, getInputIndex(gameIndex, side))}
              />
            ))}
            {error && (
              <Input.Error id={errorId} role="alert" className={classes.error}>
                {error}
              </Input.Error>
            )}
          </div>
        );
      })}
    </div>
  );
}

function getInputIndex(gameIndex: number, side: Side): number {
  return gameIndex * SIDES.length + SIDES.indexOf(side);
}

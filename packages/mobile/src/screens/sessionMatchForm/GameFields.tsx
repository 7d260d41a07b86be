import { formatPlayerNames } from '@featherline/shared';
import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { TextInput } from 'react-native';

import type { LineUp } from '@/components/sessions/lineUp';
import { Column, FieldError, Row, Text } from '@/components/ui';
import { createStyles, radii, spacing, typography, useInputColorProps } from '@/constants/theme';

import type { GameValues, MatchFormValues } from './matchFormValues';

type PointsKey = keyof GameValues;

interface GameFieldsProps extends Pick<MatchFormValues, 'games' | 'scoring'> {
  lineUp: LineUp;
  errors: FieldErrors<MatchFormValues>['games'];
  /** The game whose first input has the focus at first. */
  focusedGameIndex: number | undefined;
  onChange: (games: GameValues[]) => void;
}

/** Two inputs for each game. The focus moves on by itself, so a whole match is typed without a tap. */
export function GameFields({ games, scoring, lineUp, errors, focusedGameIndex, onChange }: GameFieldsProps) {
  const styles = useStyles();
  const colorProps = useInputColorProps();
  const inputs = useRef<Record<string, TextInput | null>>({});
  const maxLength = Math.max(2, scoring.pointCap.length);

  function setPoints(gameIndex: number, key: PointsKey, text: string): void {
    const points = text.replace(/\D/g, '');
    onChange(games.map((game, index) => (index === gameIndex ? { ...game, [key]: points } : game)));

    const isComplete = points.length === maxLength || Number(`${points}0`) > Number(scoring.pointCap);
    if (isComplete) inputs.current[key === 'a' ? `${gameIndex}.b` : `${gameIndex + 1}.a`]?.focus();
  }

  function renderInput(game: GameValues, gameIndex: number, key: PointsKey) {
    return (
      <TextInput
        ref={(input) => {
          inputs.current[`${gameIndex}.${key}`] = input;
        }}
        aria-label={`Game ${gameIndex + 1}, ${formatPlayerNames(key === 'a' ? lineUp.sideA : lineUp.sideB, ' and ')}`}
        autoFocus={key === 'a' && gameIndex === focusedGameIndex}
        inputMode="numeric"
        maxLength={maxLength}
        selectTextOnFocus
        {...colorProps}
        value={game[key]}
        onChangeText={(text) => setPoints(gameIndex, key, text)}
        style={[styles.input, errors?.[gameIndex] && styles.invalid]}
      />
    );
  }

  return games.slice(0, scoring.bestOf).map((game, gameIndex) => {
    const error = errors?.[gameIndex];
    return (
      <Column key={gameIndex} role="group" aria-label={`Game ${gameIndex + 1}`} gap="xs">
        <Text variant="caption" color="textMuted" align="center">
          {scoring.bestOf === 1 ? 'Score' : `Game ${gameIndex + 1}`}
        </Text>
        <Row>
          {renderInput(game, gameIndex, 'a')}
          <Text aria-hidden color="textMuted">
            –
          </Text>
          {renderInput(game, gameIndex, 'b')}
        </Row>
        <FieldError message={(error?.a ?? error?.b ?? error)?.message} />
      </Column>
    );
  });
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    outlineColor: colors.primary,
    color: colors.text,
    fontSize: typography.heading.fontSize,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalid: { borderWidth: 2, borderColor: colors.danger, outlineColor: colors.danger },
}));

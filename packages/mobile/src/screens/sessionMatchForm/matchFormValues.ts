import type { Discipline, GameResponse, MatchResponse, SessionResponse } from '@featherline/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { BEST_OF_VALUES, buildScoringValues, scoringSchema } from '@/components/sessions/formValues';
import { getDefaultDiscipline, getPlayerIds, type LineUp } from '@/components/sessions/lineUp';

const MAX_GAME_COUNT = Math.max(...BEST_OF_VALUES);

const gameSchema = z.object({ a: z.string(), b: z.string() });

export type GameValues = z.input<typeof gameSchema>;

export const matchFormSchema = z
  .object({
    discipline: z.custom<Discipline>(),
    lineUp: z.custom<LineUp>(),
    games: z.array(gameSchema),
    scoring: scoringSchema,
    court: z.string().nullable(),
  })
  .superRefine(({ games, scoring }, context) => {
    listEnteredGames(games, scoring.bestOf).forEach(({ a, b }, gameIndex) => {
      if (!a || !b) context.addIssue({ code: 'custom', path: ['games', gameIndex], message: 'Enter both scores' });
    });
  })
  .transform(({ lineUp, games, ...fields }) => ({
    ...fields,
    ...getPlayerIds(lineUp),
    games: listEnteredGames(games, fields.scoring.bestOf).map(({ a, b }) => ({ a: Number(a), b: Number(b) })),
  }));

export type MatchFormValues = z.input<typeof matchFormSchema>;
export type MatchFields = z.output<typeof matchFormSchema>;
export type MatchFormControl = Control<MatchFormValues, unknown, MatchFields>;

/** Drops the games beyond `bestOf` and the blank ones at the end. An earlier blank game stays, so indexes match. */
export function listEnteredGames(games: GameValues[], bestOf: number): GameValues[] {
  const enteredFlags = games.slice(0, bestOf).map(({ a, b }) => a !== '' || b !== '');
  return games.slice(0, enteredFlags.lastIndexOf(true) + 1);
}

export function buildNewMatchValues({ attendeeCount, scoring }: SessionResponse): MatchFormValues {
  return {
    discipline: getDefaultDiscipline(attendeeCount),
    lineUp: { sideA: [], sideB: [] },
    games: buildGameValues([]),
    scoring: buildScoringValues(scoring),
    court: null,
  };
}

export function buildMatchValues({ discipline, sideA, sideB, games, scoring, court }: MatchResponse): MatchFormValues {
  return {
    discipline,
    lineUp: { sideA, sideB },
    games: buildGameValues(games),
    scoring: buildScoringValues(scoring),
    court,
  };
}

function buildGameValues(games: GameResponse[]): GameValues[] {
  return Array.from({ length: MAX_GAME_COUNT }, (_, gameIndex) => ({
    a: String(games[gameIndex]?.a ?? ''),
    b: String(games[gameIndex]?.b ?? ''),
  }));
}

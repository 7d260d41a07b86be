import type { ScoringInput } from '../api/schema.generated';

export const SCORING_PRESETS = [
  { gameTarget: 21, pointCap: 30, bestOf: 3 },
  { gameTarget: 15, pointCap: 21, bestOf: 3 },
  { gameTarget: 21, pointCap: 30, bestOf: 1 },
  { gameTarget: 15, pointCap: 21, bestOf: 1 },
] as const satisfies Required<ScoringInput>[];

export const DEFAULT_SCORING = SCORING_PRESETS[0];

import type { ScoringResponse } from '@featherline/shared';
import type { FieldErrors } from 'react-hook-form';
import { z } from 'zod';

export const BEST_OF_VALUES = [1, 3, 5] as const;

export const integerTextSchema = z.string().trim().regex(/^\d+$/, 'Enter a whole number').transform(Number);

export const scoringSchema = z.object({
  gameTarget: integerTextSchema,
  pointCap: integerTextSchema,
  bestOf: z.number().pipe(z.literal(BEST_OF_VALUES)),
});

export type ScoringValues = z.input<typeof scoringSchema>;

export function buildScoringValues({ gameTarget, pointCap, bestOf }: ScoringResponse): ScoringValues {
  return { gameTarget: String(gameTarget), pointCap: String(pointCap), bestOf };
}

/** The message for a form's footer. A field's own error may be scrolled out of view. */
export function summarizeErrors({ root, ...fieldErrors }: FieldErrors): string | undefined {
  return root?.message ?? (Object.keys(fieldErrors).length > 0 ? 'Check the fields marked in red.' : undefined);
}

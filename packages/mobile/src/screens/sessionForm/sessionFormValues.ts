import type { SessionResponse } from '@featherline/shared';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { z } from 'zod';

import { buildScoringValues, integerTextSchema, scoringSchema } from '@/components/sessions/formValues';

const DEFAULT_START_HOUR = 19;
const DEFAULT_DURATION_HOURS = 2;

// A club night rotates its players after every game.
const DEFAULT_SESSION_SCORING = { gameTarget: 21, pointCap: 30, bestOf: 1 };

export const sessionFormSchema = z
  .object({
    title: z.string().trim().min(1, 'Give your session a title'),
    venue: z.string().trim().min(1, 'Say where you’re playing'),
    pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    startAt: z.date(),
    endAt: z.date().refine(isFuture, 'That time has already passed'),
    capacity: integerTextSchema,
    courtCount: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(integerTextSchema.nullable()),
    levelNote: z.string(),
    feeNote: z.string(),
    scoring: scoringSchema,
  })
  .transform(({ pin, startAt, endAt, ...fields }) => ({
    ...fields,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
  }));

export type SessionFormValues = z.input<typeof sessionFormSchema>;
export type SessionFields = z.output<typeof sessionFormSchema>;

export function buildNewSessionValues(): SessionFormValues {
  const startAt = setHours(startOfTomorrow(), DEFAULT_START_HOUR);
  return {
    title: '',
    venue: '',
    pin: null,
    startAt,
    endAt: addHours(startAt, DEFAULT_DURATION_HOURS),
    capacity: '12',
    courtCount: '2',
    levelNote: '',
    feeNote: '',
    scoring: buildScoringValues(DEFAULT_SESSION_SCORING),
  };
}

export function buildSessionValues(session: SessionResponse): SessionFormValues {
  const { title, venue, lat, lng, levelNote, feeNote } = session;
  return {
    title,
    venue,
    pin: lat === null || lng === null ? null : { lat, lng },
    startAt: new Date(session.startAt),
    endAt: new Date(session.endAt),
    capacity: String(session.capacity),
    courtCount: String(session.courtCount ?? ''),
    levelNote,
    feeNote,
    scoring: buildScoringValues(session.scoring),
  };
}

/** Returns the first instant after `startAt` with the clock time of `endTime`, so a session can run past midnight. */
export function computeEndAt(startAt: Date, endTime: Date): Date {
  const sameDayEndAt = set(startAt, { hours: endTime.getHours(), minutes: endTime.getMinutes() });
  return sameDayEndAt > startAt ? sameDayEndAt : addDays(sameDayEndAt, 1);
}

import { ApiError, type ManagedEventResponse, type ScheduleSettingsResponse } from '@featherline/shared';

import type { ScheduleSetup } from '@/queries/schedule';
import { listEventDates } from '@/utils/dates';

export type SetupValues = ReturnType<typeof buildSetupValues>;

/** Lists every date of the event. A date without play offers the first playing day's hours. */
export function buildSetupValues(event: ManagedEventResponse, settings: ScheduleSettingsResponse) {
  const days = listEventDates(event).map((date) => {
    const playingDay = settings.days.find((day) => day.date === date);
    const hours = playingDay ?? settings.days[0];
    return {
      date,
      hasPlay: playingDay !== undefined,
      startTime: hours?.startTime ?? '',
      endTime: hours?.endTime ?? '',
    };
  });

  return {
    courtNames: settings.courtNames,
    restMinutes: settings.restMinutes,
    days,
    categories: event.categories.map(({ id, name, matchMinutes }) => ({ id, name, matchMinutes })),
  };
}

/** Includes only the categories whose match length differs from `initialValues`. */
export function buildSetupRequest(initialValues: SetupValues, values: SetupValues): ScheduleSetup {
  const { courtNames, restMinutes, categories } = values;
  const days = values.days.flatMap(({ hasPlay, ...day }) => (hasPlay ? [day] : []));

  return {
    settings: { courtNames, restMinutes, days },
    categories: categories.filter(
      ({ matchMinutes }, index) => matchMinutes !== initialValues.categories[index]?.matchMinutes,
    ),
  };
}

/** The request omits the days without play, so a day's index in an error's path can differ from its index in the form. */
export function remapDayErrors(error: unknown, { days }: SetupValues): unknown {
  if (!(error instanceof ApiError)) return error;

  const formIndexes = days.flatMap((day, index) => (day.hasPlay ? [index] : []));
  const fields = Object.entries(error.fields).map(([path, message]) => [
    path.replace(/^days\.(\d+)/, (_, requestIndex) => `days.${formIndexes[Number(requestIndex)]}`),
    message,
  ]);
  return new ApiError(error.status, { code: error.code, message: error.message, fields: Object.fromEntries(fields) });
}

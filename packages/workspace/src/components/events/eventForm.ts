import { type CreateEventRequest, type EventSummary, toZonedDate } from '@featherline/shared';
import { format } from 'date-fns/format';

import { convertToUtc } from '@/utils/dates';

export type EventFormValues = ReturnType<typeof buildEventFormValues>;

/** `registrationClosesAt` becomes the value of a `datetime-local` input, in the event's time zone. */
export function buildEventFormValues(event?: EventSummary) {
  const timeZone = event?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const closesAt = event?.registrationClosesAt;

  return {
    name: event?.name ?? '',
    venue: event?.venue ?? '',
    city: event?.city ?? '',
    startDate: event?.startDate ?? '',
    endDate: event?.endDate ?? '',
    timeZone,
    eligibilityText: event?.eligibilityText ?? '',
    isPublic: event?.isPublic ?? true,
    registrationClosesAt: closesAt ? format(toZonedDate(closesAt, timeZone), "yyyy-MM-dd'T'HH:mm") : '',
  };
}

export function buildEventRequest(values: EventFormValues): CreateEventRequest {
  const { registrationClosesAt: closesAt, timeZone } = values;
  return { ...values, registrationClosesAt: closesAt ? convertToUtc(closesAt, timeZone) : null };
}

import { tz } from '@date-fns/tz';
import { type CreateEventRequest, type EventSummary, toZonedDate } from '@featherline/shared';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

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
  const closesAt = values.registrationClosesAt && parseISO(values.registrationClosesAt, { in: tz(values.timeZone) });
  return { ...values, registrationClosesAt: closesAt ? new Date(closesAt.getTime()).toISOString() : null };
}

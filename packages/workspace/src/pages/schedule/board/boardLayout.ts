import { type BoardMatch, formatTime, getCalendarDate, type ScheduleBoardResponse } from '@featherline/shared';
import { millisecondsInMinute } from 'date-fns/constants';

const MIN_ROW_MINUTES = 10;
const ROW_STEP_MINUTES = 5;

/** Minutes since the Unix epoch, so that lengths are elapsed time on the day of a clock change. */
interface Interval {
  startMinute: number;
  endMinute: number;
}

/** Matches that overlap on one court share its width in lanes. */
interface Booking extends Interval {
  match: BoardMatch;
  laneIndex: number;
  laneCount: number;
}

/** A cell without a match is free. */
export type BoardCell = Interval & Partial<Booking> & { timeLabel: string };

export interface DayLayout extends Interval {
  rowMinutes: number;
  rows: BoardCell[];
  /** A column's cells are in time order. A court that is not in the settings has no free cells. */
  columns: { court: string | null; cells: BoardCell[] }[];
}

export function convertToMinute(instant: string): number {
  return Date.parse(instant) / millisecondsInMinute;
}

export function convertToInstant(minute: number): string {
  return new Date(minute * millisecondsInMinute).toISOString();
}

/** Conversions between time zones are slow, and many matches share each start time. */
function memoize<Key>(convert: (key: Key) => string): (key: Key) => string {
  const results = new Map<Key, string>();
  return (key) => {
    const result = results.get(key) ?? convert(key);
    results.set(key, result);
    return result;
  };
}

/** Returns the matches of each playing day, and of any other date that has one, in date order. */
export function groupMatchesByDate({ settings, matches }: ScheduleBoardResponse): Map<string, BoardMatch[]> {
  const getDate = memoize((instant: string) => getCalendarDate(instant, settings.timeZone));
  const matchDates = matches.map(({ scheduledAt }) => scheduledAt && getDate(scheduledAt));
  const dates = new Set([...settings.days.map((day) => day.date), ...matchDates.filter((date) => date !== null)]);
  return new Map([...dates].sort().map((date) => [date, matches.filter((_, index) => matchDates[index] === date)]));
}

/** A row is as long as the event's shortest match. Rows are added for matches outside the playing hours. */
export function buildDayLayout(board: ScheduleBoardResponse, date: string, dayMatches: BoardMatch[]): DayLayout {
  const { days, courtNames, timeZone } = board.settings;
  const shortestMinutes = Math.min(...board.matches.map((match) => match.durationMinutes));
  const rowMinutes = Math.max(Math.ceil(shortestMinutes / ROW_STEP_MINUTES) * ROW_STEP_MINUTES, MIN_ROW_MINUTES);

  const bookings = dayMatches.flatMap(buildBooking).sort(compareStarts);
  const hours = days
    .filter((day) => day.date === date)
    .map((day) => ({ startMinute: convertToMinute(day.startAt), endMinute: convertToMinute(day.endAt) }));
  const span = computeSpan([...hours, ...bookings], rowMinutes);
  const playingRows = hours.flatMap((interval) => splitInterval(interval, rowMinutes));

  const formatMinute = memoize((minute: number) => formatTime(convertToInstant(minute), timeZone));
  const addTimeLabel = (interval: Interval) => ({ ...interval, timeLabel: formatMinute(interval.startMinute) });

  const columns = [...new Set([...courtNames, ...dayMatches.map((match) => match.court)])].map((court, index) => {
    const courtBookings = assignLanes(bookings.filter((booking) => booking.match.court === court));
    const freeIntervals = index < courtNames.length ? subtractIntervals(playingRows, courtBookings) : [];
    return { court, cells: [...courtBookings, ...freeIntervals].sort(compareStarts).map(addTimeLabel) };
  });
  return { ...span, rowMinutes, rows: splitInterval(span, rowMinutes).map(addTimeLabel), columns };
}

function buildBooking(match: BoardMatch): Booking[] {
  if (!match.scheduledAt) return [];
  const startMinute = convertToMinute(match.scheduledAt);
  return [{ match, startMinute, endMinute: startMinute + match.durationMinutes, laneIndex: 0, laneCount: 1 }];
}

function compareStarts(first: Interval, second: Interval): number {
  return first.startMinute - second.startMinute;
}

/** Covers all `intervals`, starting a whole number of rows before the first one. */
function computeSpan(intervals: Interval[], rowMinutes: number): Interval {
  const originMinute = intervals[0]?.startMinute ?? 0;
  const leadMinutes = Math.max(0, ...intervals.map(({ startMinute }) => originMinute - startMinute));
  return {
    startMinute: originMinute - Math.ceil(leadMinutes / rowMinutes) * rowMinutes,
    endMinute: Math.max(originMinute, ...intervals.map(({ endMinute }) => endMinute)),
  };
}

function splitInterval({ startMinute, endMinute }: Interval, stepMinutes: number): Interval[] {
  return Array.from({ length: Math.ceil((endMinute - startMinute) / stepMinutes) }, (_, index) => ({
    startMinute: startMinute + index * stepMinutes,
    endMinute: Math.min(startMinute + (index + 1) * stepMinutes, endMinute),
  }));
}

/** `bookings` must be sorted by start. */
function subtractIntervals(rows: Interval[], bookings: Interval[]): Interval[] {
  const freeIntervals: Interval[] = [];
  for (const row of rows) {
    let { startMinute } = row;
    for (const booking of bookings) {
      if (booking.startMinute >= row.endMinute) break;
      if (booking.startMinute > startMinute) freeIntervals.push({ startMinute, endMinute: booking.startMinute });
      startMinute = Math.max(startMinute, booking.endMinute);
    }
    if (startMinute < row.endMinute) freeIntervals.push({ startMinute, endMinute: row.endMinute });
  }
  return freeIntervals;
}

/** `bookings` must be sorted by start, and are changed in place. */
function assignLanes(bookings: Booking[]): Booking[] {
  let cluster: Booking[] = [];
  let laneEndMinutes: number[] = [];

  for (const booking of bookings) {
    const isLaneFree = (endMinute: number) => endMinute <= booking.startMinute;
    if (laneEndMinutes.every(isLaneFree)) [cluster, laneEndMinutes] = [[], []];

    const freeLaneIndex = laneEndMinutes.findIndex(isLaneFree);
    booking.laneIndex = freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
    laneEndMinutes[booking.laneIndex] = booking.endMinute;
    cluster.push(booking);
    for (const member of cluster) member.laneCount = laneEndMinutes.length;
  }
  return bookings;
}

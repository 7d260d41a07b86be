import {
  type DrawResponse,
  type DrawSlotResponse,
  findChampion,
  formatCount,
  getEntrySide,
  isMatchComplete,
  joinDetails,
  type MatchSide,
} from '@featherline/shared';

import { formatEntryCount } from '@/components/entries/entryLabels';

/** Returns each drawn entry's id and slot once, although a qualifier has a slot in two draws. */
export function listEntrySlots(draws: DrawResponse[]): [string, DrawSlotResponse][] {
  const slots = draws.flatMap((draw) => draw.slots);
  return [...new Map(slots.flatMap((slot) => (slot.entryId ? [[slot.entryId, slot] as const] : [])))];
}

export function formatDrawProgress(draws: DrawResponse[]): string {
  const matches = draws.flatMap((draw) => draw.matches);
  return joinDetails(
    formatEntryCount(listEntrySlots(draws).length),
    `${matches.filter(isMatchComplete).length} of ${formatCount(matches.length, 'result')} in`,
  );
}

/** The knockout's champion, or the leader of a category's only group once it has ended. */
export function findCategoryWinner(draws: DrawResponse[]): MatchSide | undefined {
  const lastDraw = draws.at(-1);
  if (lastDraw?.drawType !== 'group') return lastDraw && findChampion(lastDraw);

  const [leader] = lastDraw.standings;
  const isDecided = draws.length === 1 && lastDraw.matches.every(isMatchComplete);
  return isDecided && leader && !leader.isExcluded ? getEntrySide(leader) : undefined;
}

import { type CategoryResponse, ENTRY_STATUSES, type EntrySort } from '@featherline/shared';

import type { EntryQuery } from '@/queries/entries';
import { buildOptions } from '@/utils/forms';

export const STATUS_OPTIONS = buildOptions(ENTRY_STATUSES);

export const SORT_OPTIONS = buildOptions<EntrySort>({
  newest: 'Newest first',
  oldest: 'Oldest first',
  name: 'By name',
  seed: 'By seed',
});

export const CLEARED_FILTERS = { search: null, category: null, status: null, paid: null, mismatch: null };

/** An unknown value, such as the id of a deleted category, filters nothing. */
export function parseEntryFilters(parameters: URLSearchParams, categories: CategoryResponse[]): EntryQuery {
  const paidValue = parameters.get('paid');

  return {
    query: parameters.get('search') ?? undefined,
    categoryId: categories.find(({ id }) => id === parameters.get('category'))?.id,
    status: STATUS_OPTIONS.find(({ value }) => value === parameters.get('status'))?.value,
    isPaid: paidValue === 'yes' || paidValue === 'no' ? paidValue === 'yes' : undefined,
    hasGenderMismatch: parameters.get('mismatch') === 'yes' || undefined,
    sort: SORT_OPTIONS.find(({ value }) => value === parameters.get('sort'))?.value ?? 'newest',
  };
}

import { flattenPages, type Page } from '@featherline/shared';

/** False until the list has loaded. */
export function isEmptyList(data: { pages: Page<unknown>[] } | undefined): boolean {
  return data !== undefined && flattenPages(data).length === 0;
}

/** A row that moves between two page requests arrives twice. Keeps the first of each id. */
export function removeDuplicateIds<Item extends { id: string }>(items: Item[]): Item[] {
  const unseenIds = new Set(items.map(({ id }) => id));
  return items.filter(({ id }) => unseenIds.delete(id));
}

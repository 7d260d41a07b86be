export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Options for `api.useInfiniteQuery` on any list route. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Loads a whole list, for a screen that groups or filters it locally. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | null; limit: number }) => Promise<{ data?: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const { data } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...(data?.items ?? []));
    cursor = data?.nextCursor ?? null;
  } while (cursor);
  return items;
}

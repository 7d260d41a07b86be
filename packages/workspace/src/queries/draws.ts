import { type CategoryResponse, fetchClient, type ManagedDrawPage, MAX_PAGE_SIZE } from '@featherline/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';

export type CategoryReference = Pick<CategoryResponse, 'id' | 'eventId'>;

async function fetchManagedDraws(categoryId: string, cursor?: string): Promise<ManagedDrawPage> {
  const { data: page } = await fetchClient.GET('/organiser/categories/{categoryId}/draws', {
    params: { path: { categoryId }, query: { cursor, limit: MAX_PAGE_SIZE } },
  });
  if (!page) throw new Error(`The draws response for categoryId ${categoryId} has no body`);
  if (!page.nextCursor) return page;

  const remainder = await fetchManagedDraws(categoryId, page.nextCursor);
  return { ...remainder, items: [...page.items, ...remainder.items] };
}

/** All the draws of a category, drafts included: its groups, then its knockout. */
export function buildManagedDrawsOptions({ id, eventId }: CategoryReference) {
  return queryOptions({ queryKey: ['managedDraws', eventId, id], queryFn: () => fetchManagedDraws(id) });
}

export function useManagedDrawsQuery(category: CategoryReference) {
  return useQuery(buildManagedDrawsOptions(category));
}

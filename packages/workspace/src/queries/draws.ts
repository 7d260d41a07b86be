import {
  api,
  type CategoryResponse,
  fetchAllPages,
  fetchClient,
  type ManagedDrawPage,
  MAX_PAGE_SIZE,
} from '@featherline/shared';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { AWAIT_REFETCH, INLINE_ERROR } from './mutationOptions';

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

/** Every entry of a category, seeds first. */
export function useCategoryEntriesQuery({ id: categoryId, eventId }: CategoryReference) {
  return useQuery({
    queryKey: ['categoryEntries', eventId, categoryId],
    queryFn: ({ signal }) =>
      fetchAllPages((page) =>
        fetchClient.GET('/organiser/events/{eventId}/entries', {
          params: { path: { eventId }, query: { ...page, categoryId, sort: 'seed' } },
          signal,
        }),
      ),
  });
}

/** Mutations that share a scope run in order, so a draw is generated only after its seeds are saved. */
function getMutationScope(category: CategoryReference) {
  return { id: `draws/${category.id}` };
}

function useDrawMutationOptions(category: CategoryReference) {
  const queryClient = useQueryClient();
  return {
    scope: getMutationScope(category),
    onSuccess(drawPage: ManagedDrawPage) {
      queryClient.setQueryData(buildManagedDrawsOptions(category).queryKey, drawPage);
    },
  };
}

export function useSetSeedsMutation(category: CategoryReference) {
  return api.useMutation('put', '/organiser/categories/{categoryId}/seeds', {
    ...AWAIT_REFETCH,
    scope: getMutationScope(category),
  });
}

export function useGenerateDrawsMutation(category: CategoryReference) {
  const options = { ...useDrawMutationOptions(category), ...INLINE_ERROR };
  return api.useMutation('post', '/organiser/categories/{categoryId}/draws', options);
}

export function useSwapSlotsMutation(category: CategoryReference) {
  const options = { ...useDrawMutationOptions(category), ...INLINE_ERROR };
  return api.useMutation('post', '/organiser/categories/{categoryId}/draws/swap', options);
}

export function usePublishDrawsMutation(category: CategoryReference) {
  return api.useMutation('post', '/organiser/categories/{categoryId}/draws/publish', useDrawMutationOptions(category));
}

export function useUnpublishDrawsMutation(category: CategoryReference) {
  return api.useMutation(
    'post',
    '/organiser/categories/{categoryId}/draws/unpublish',
    useDrawMutationOptions(category),
  );
}

export function useDeleteDrawsMutation() {
  return api.useMutation('delete', '/organiser/categories/{categoryId}/draws');
}

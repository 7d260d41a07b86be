import { api, type CreateCategoryRequest, fetchClient } from '@featherline/shared';
import { useMutation } from '@tanstack/react-query';

import { AWAIT_REFETCH, INLINE_ERROR } from './mutationOptions';

export function useCreateCategoryMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/categories', INLINE_ERROR);
}

/** Sends one request at a time, because the order of creation is the order of the categories. */
export function useCreateCategoriesMutation(eventId: string) {
  return useMutation({
    ...INLINE_ERROR,
    async mutationFn(requests: CreateCategoryRequest[]) {
      for (const body of requests) {
        await fetchClient.POST('/organiser/events/{eventId}/categories', { params: { path: { eventId } }, body });
      }
    },
  });
}

export function useUpdateCategoryMutation() {
  return api.useMutation('patch', '/organiser/categories/{categoryId}', INLINE_ERROR);
}

export function useDeleteCategoryMutation() {
  return api.useMutation('delete', '/organiser/categories/{categoryId}');
}

export function useReorderCategoriesMutation() {
  return api.useMutation('put', '/organiser/events/{eventId}/category-order', {
    ...AWAIT_REFETCH,
    // Mutations that share a scope run in sequence, so the last of several quick moves is the one that is stored.
    scope: { id: 'category-order' },
  });
}

import {
  api,
  MAX_PAGE_SIZE,
  type ReplacePlayerRequest,
  type SlotReference,
  type SwapSlotsRequest,
} from '@featherline/shared';

import { INLINE_ERROR } from './mutationOptions';

// A preview takes the event's lock, so it is fetched once for each dialog and not refetched by invalidation.
const PREVIEW_OPTIONS = { staleTime: 'static', gcTime: 0, networkMode: 'always' } as const;

export function useSwapPreviewQuery(categoryId: string, body: SwapSlotsRequest) {
  const request = { params: { path: { categoryId } }, body };
  return api.useQuery('post', '/organiser/categories/{categoryId}/draws/swap/preview', request, PREVIEW_OPTIONS);
}

export function useWithdrawalPreviewQuery(entryId: string) {
  const request = { params: { path: { entryId } }, body: {} };
  return api.useQuery('post', '/organiser/entries/{entryId}/withdraw/preview', request, PREVIEW_OPTIONS);
}

export function useWithdrawEntryMutation() {
  return api.useMutation('post', '/organiser/entries/{entryId}/withdraw', INLINE_ERROR);
}

export function usePromotionPreviewQuery(entryId: string, slot: SlotReference) {
  const request = { params: { path: { entryId } }, body: { slot } };
  return api.useQuery('post', '/organiser/entries/{entryId}/promote/preview', request, PREVIEW_OPTIONS);
}

export function usePromoteReserveMutation() {
  return api.useMutation('post', '/organiser/entries/{entryId}/promote', INLINE_ERROR);
}

export function useReplacementPreviewQuery(entryId: string, body: ReplacePlayerRequest) {
  const request = { params: { path: { entryId } }, body };
  return api.useQuery('post', '/organiser/entries/{entryId}/replace-player/preview', request, PREVIEW_OPTIONS);
}

export function useReplacePlayerMutation() {
  return api.useMutation('post', '/organiser/entries/{entryId}/replace-player', INLINE_ERROR);
}

export function useReservesQuery(categoryId: string) {
  const params = { path: { categoryId }, query: { limit: MAX_PAGE_SIZE } };
  return api.useQuery('get', '/organiser/categories/{categoryId}/reserves', { params });
}

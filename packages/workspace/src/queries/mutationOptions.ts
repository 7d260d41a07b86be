import { queryClient } from './queryClient';

export const INLINE_ERROR = { meta: { hasInlineError: true } };

/** Keeps the mutation pending until the page has refetched, for a control that would otherwise show stale data. */
export const AWAIT_REFETCH = { meta: { skipInvalidation: true }, onSuccess: () => queryClient.invalidateQueries() };

/** `AWAIT_REFETCH` after a failure too, for a write that fails when another user has changed the same data. */
export const AWAIT_REFETCH_ON_SETTLED = { meta: AWAIT_REFETCH.meta, onSettled: AWAIT_REFETCH.onSuccess };

export function addInlineError<Options extends { meta: object }>(options: Options) {
  return { ...options, meta: { ...options.meta, ...INLINE_ERROR.meta } };
}

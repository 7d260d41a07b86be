import { queryClient } from './queryClient';

export const INLINE_ERROR = { meta: { hasInlineError: true } };

/** Keeps the mutation pending until the page has refetched, for a control that would otherwise show stale data. */
export const AWAIT_REFETCH = { meta: { skipInvalidation: true }, onSuccess: () => queryClient.invalidateQueries() };

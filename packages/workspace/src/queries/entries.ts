import { api, type CategoryResponse, type paths } from '@featherline/shared';
import { keepPreviousData } from '@tanstack/react-query';

import { AWAIT_REFETCH, INLINE_ERROR } from './mutationOptions';

const MIN_SEARCH_LENGTH = 2;

export type EntryQuery = NonNullable<paths['/organiser/events/{eventId}/entries']['get']['parameters']['query']>;

export function useEntriesQuery(eventId: string, query: EntryQuery) {
  return api.useQuery(
    'get',
    '/organiser/events/{eventId}/entries',
    { params: { path: { eventId }, query } },
    { placeholderData: keepPreviousData },
  );
}

export function useEntryQuery(entryId: string) {
  return api.useQuery('get', '/organiser/entries/{entryId}', { params: { path: { entryId } } });
}

export function useEntrantSearchQuery(eventId: string, query: string) {
  return api.useQuery(
    'get',
    '/organiser/events/{eventId}/entrants',
    { params: { path: { eventId }, query: { query } } },
    { enabled: query.length >= MIN_SEARCH_LENGTH },
  );
}

export function usePlayerSearchQuery(query: string) {
  return api.useQuery(
    'get',
    '/players',
    { params: { query: { query } } },
    { enabled: query.length >= MIN_SEARCH_LENGTH },
  );
}

export function useAddEntryMutation({ hasPublishedDraw }: CategoryResponse) {
  const listName = hasPublishedDraw ? 'reserves' : 'entries';
  return api.useMutation('post', `/organiser/categories/{categoryId}/${listName}`, INLINE_ERROR);
}

export function useEditEntryMutation() {
  return api.useMutation('patch', '/organiser/entries/{entryId}', INLINE_ERROR);
}

export function useSetPaidMarkMutation() {
  return api.useMutation('patch', '/organiser/entries/{entryId}', AWAIT_REFETCH);
}

export function useEditEntrantMutation() {
  return api.useMutation('patch', '/organiser/entries/{entryId}/members/{playerId}', INLINE_ERROR);
}

export function useMoveEntryMutation() {
  return api.useMutation('post', '/organiser/entries/{entryId}/move', INLINE_ERROR);
}

export function useApproveEntriesMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/entries/approve');
}

export function useRejectEntriesMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/entries/reject', INLINE_ERROR);
}

export function useMarkEntriesPaidMutation() {
  return api.useMutation('post', '/organiser/events/{eventId}/entries/paid');
}

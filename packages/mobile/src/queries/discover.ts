/** Room `live` carries every rally of every tournament, so these queries run only while their screen has the focus. */

import {
  api,
  CURSOR_PAGINATION,
  flattenPages,
  MAX_REFETCH_JITTER_MS,
  useRoom,
  useSocketEvent,
} from '@featherline/shared';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { removeDuplicateIds } from '@/utils/lists';

import { refetchPaths } from './queryClient';

const PAGE_REQUEST = { params: { query: { limit: 20 } } };

// Differs between devices, so that they do not all refetch in the same instant.
const REFETCH_THROTTLE_MS = 1000 + Math.random() * MAX_REFETCH_JITTER_MS;

export function refetchDiscover(): Promise<void> {
  return refetchPaths([
    '/feed',
    '/matches/live',
    '/matches/recent',
    '/me/next-match',
    '/me/notifications/unread-count',
  ]);
}

export function refetchFeed(): Promise<void> {
  return refetchPaths(['/feed']);
}

/** A match that leaves the first list usually enters the second. */
function refetchLiveAndRecentMatches(): Promise<void> {
  return refetchPaths(['/matches/live', '/matches/recent']);
}

export function useFeedQuery() {
  useSocketEvent('feed:item', useThrottledCallback(refetchFeed, REFETCH_THROTTLE_MS));
  return api.useInfiniteQuery('get', '/feed', PAGE_REQUEST, { ...CURSOR_PAGINATION, enabled: useIsFocused() });
}

export function useRecentResultsQuery() {
  return api.useInfiniteQuery('get', '/matches/recent', PAGE_REQUEST, {
    ...CURSOR_PAGINATION,
    enabled: useIsFocused(),
  });
}

/** Scores are patched in the cache; the list is refetched only when a match starts or stops being live. */
export function useLiveMatches() {
  const isFocused = useIsFocused();
  const query = api.useInfiniteQuery('get', '/matches/live', PAGE_REQUEST, {
    ...CURSOR_PAGINATION,
    enabled: isFocused,
  });
  const matches = removeDuplicateIds(flattenPages(query.data)).filter((match) => match.status === 'live');
  const scheduleRefetch = useThrottledCallback(refetchLiveAndRecentMatches, REFETCH_THROTTLE_MS, { leading: false });
  // Includes the matches on pages that are not loaded, whose rallies would otherwise each cause a refetch.
  const announcedLiveIds = useRef(new Set<string>());

  useRoom(isFocused ? 'live' : null);
  useSocketEvent('match:update', ({ matchId, status }) => {
    const wasLive = announcedLiveIds.current.delete(matchId) || matches.some(({ id }) => id === matchId);
    const isLive = status === 'live';
    if (isLive) announcedLiveIds.current.add(matchId);
    if (isLive !== wasLive) void scheduleRefetch();
  });

  return { query, matches, totalCount: query.data?.pages[0]?.totalCount ?? 0 };
}

import { api, CURSOR_PAGINATION, fetchClient, type FollowedIdsResponse } from '@featherline/shared';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useIsSignedIn } from '@/store/auth';
import { requestPushPermission } from '@/store/push';

import { refetchFeed } from './discover';
import { queryClient } from './queryClient';

export interface FollowTarget {
  type: 'player' | 'event';
  id: string;
  name: string;
}

interface FollowChange {
  target: FollowTarget;
  isFollowed: boolean;
}

const FOLLOWS_QUERY_KEY = api.queryOptions('get', '/me/follows').queryKey;
const FOLLOW_MUTATION_KEY = ['follow'];
const ID_LIST_NAMES = { player: 'playerIds', event: 'eventIds' } as const;
const NO_FOLLOWS: FollowedIdsResponse = { playerIds: [], eventIds: [] };

// Every Follow button observes the query, and would otherwise refetch it on mount.
const FOLLOWS_STALE_TIME_MS = 60_000;

function useFollowsQuery() {
  return api.useQuery('get', '/me/follows', undefined, { enabled: useIsSignedIn(), staleTime: FOLLOWS_STALE_TIME_MS });
}

export function useFollowedPlayersQuery() {
  return api.useInfiniteQuery('get', '/me/follows/players', {}, { ...CURSOR_PAGINATION, enabled: useIsFocused() });
}

export function useFollowedEventsQuery() {
  return api.useInfiniteQuery('get', '/me/follows/events', {}, { ...CURSOR_PAGINATION, enabled: useIsFocused() });
}

/** The latest pending change overrides the server's state, so a failed change rolls back when it settles. */
export function useIsFollowed(target: FollowTarget): boolean {
  const followedIds = (useFollowsQuery().data ?? NO_FOLLOWS)[ID_LIST_NAMES[target.type]];
  const pendingChanges = useMutationState({
    filters: { mutationKey: FOLLOW_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as FollowChange,
  });

  const latestChange = pendingChanges.filter((change) => change.target.id === target.id).at(-1);
  return latestChange?.isFollowed ?? followedIds.includes(target.id);
}

export function useFollowMutation() {
  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    // Mutations of one scope run in series, so the last tap is also the last request.
    scope: { id: 'follow' },
    meta: { skipInvalidation: true },
    mutationFn: sendFollowChange,
    async onSuccess(_data, change) {
      await cacheFollowChange(change);
      void refetchFeed();
      if (change.isFollowed) requestPushPermission();
    },
    // A request that timed out may still have been applied.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: FOLLOWS_QUERY_KEY }),
  });
}

async function sendFollowChange({ target, isFollowed }: FollowChange): Promise<void> {
  const params = { path: { targetType: target.type, targetId: target.id } };
  if (isFollowed) await fetchClient.PUT('/me/follows/{targetType}/{targetId}', { params });
  else await fetchClient.DELETE('/me/follows/{targetType}/{targetId}', { params });
}

async function cacheFollowChange({ target, isFollowed }: FollowChange): Promise<void> {
  // A response in flight can predate the change.
  await queryClient.cancelQueries({ queryKey: FOLLOWS_QUERY_KEY });

  const listName = ID_LIST_NAMES[target.type];
  queryClient.setQueryData<FollowedIdsResponse>(FOLLOWS_QUERY_KEY, (follows = NO_FOLLOWS) => {
    const otherIds = follows[listName].filter((id) => id !== target.id);
    return { ...follows, [listName]: isFollowed ? [...otherIds, target.id] : otherIds };
  });
}

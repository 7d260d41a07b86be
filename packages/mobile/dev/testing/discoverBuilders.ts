import type { FeedItemResponse, MatchResponse, NotificationResponse, PlayerResponse } from '@featherline/shared';

import { buildPlayer } from './builders';

export function buildPlayerProfile(name: string, fields: Partial<PlayerResponse> = {}): PlayerResponse {
  return {
    ...buildPlayer(name),
    source: 'platform',
    userId: null,
    clubId: null,
    bioText: null,
    anonymised: false,
    ...fields,
  };
}

export function buildFeedItem(match: MatchResponse, fields: Partial<FeedItemResponse> = {}): FeedItemResponse {
  const createdAt = new Date().toISOString();
  return { id: match.id, matchId: match.id, match, reason: 'followed_player', section: 'recent', createdAt, ...fields };
}

export function buildNotification(fields: Partial<NotificationResponse> = {}): NotificationResponse {
  return {
    id: 'notification-1',
    kind: 'match_called',
    title: 'You’ve been called',
    body: 'Go to Court 3.',
    createdAt: new Date().toISOString(),
    readAt: null,
    actorPlayerId: null,
    categoryId: null,
    clubId: null,
    entryId: null,
    eventId: null,
    matchId: null,
    sessionId: null,
    ...fields,
  };
}

import {
  type CategoryResponse,
  DEFAULT_SCORING,
  type EventResponse,
  type MatchResponse,
  type PlayerSummary,
  type UserResponse,
} from '@featherline/shared';

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

export function buildPlayer(name: string, fields: Partial<PlayerSummary> = {}): PlayerSummary {
  const id = `player-${name.split(' ')[0].toLowerCase()}`;
  return { id, name, shortName: null, externalId: null, nationality: null, clubName: null, avatarUrl: null, ...fields };
}

export function buildUser(fields: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-mina',
    authUid: 'auth-mina',
    playerId: 'player-mina',
    email: 'mina@example.com',
    displayName: 'Mina Park',
    avatarUrl: null,
    gender: 'f',
    birthYear: 1995,
    phone: '+44 7700 900001',
    clubId: null,
    clubName: null,
    isPlatformAdmin: false,
    createdAt: '2026-01-01T12:00:00Z',
    deletedAt: null,
    ...fields,
  };
}

export function buildCategory(fields: Partial<CategoryResponse> = {}): CategoryResponse {
  return {
    id: 'category-1',
    eventId: 'event-1',
    name: 'MS A',
    discipline: 'MS',
    maxEntries: 16,
    format: 'knockout',
    scoring: DEFAULT_SCORING,
    rubbers: [],
    matchMinutes: 30,
    entryCount: 0,
    hasPublishedDraw: false,
    ...fields,
  };
}

export function buildEvent(fields: Partial<EventResponse> = {}): EventResponse {
  return {
    id: 'event-1',
    source: 'platform',
    externalId: null,
    name: 'Riverside Open',
    venue: 'Riverside Sports Hall',
    city: null,
    level: null,
    startDate: '2030-01-09',
    endDate: '2030-01-10',
    timeZone: 'Europe/London',
    status: 'registration_open',
    isPublic: true,
    eligibilityText: '',
    registrationClosesAt: null,
    revision: 1,
    categoryCount: 1,
    liveMatchCount: 0,
    playerCount: 0,
    categories: [buildCategory()],
    ...fields,
  };
}

export function buildMatch(fields: Partial<MatchResponse> = {}): MatchResponse {
  return {
    id: 'match-1',
    eventId: 'event-1',
    eventName: 'Riverside Open',
    timeZone: 'Europe/London',
    sessionId: null,
    sessionTitle: null,
    sessionEndAt: null,
    categoryId: 'category-1',
    categoryName: 'MS A',
    drawId: 'draw-1',
    tieId: null,
    externalId: null,
    discipline: 'MS',
    round: 'Final',
    roundNumber: 1,
    position: 1,
    scoring: DEFAULT_SCORING,
    sideA: [buildPlayer('Jon Keller')],
    sideB: [buildPlayer('Rafi Hadi')],
    entryAId: 'entry-a',
    entryBId: 'entry-b',
    seedA: null,
    seedB: null,
    labelA: null,
    labelB: null,
    status: 'scheduled',
    games: [],
    winner: null,
    version: 1,
    court: null,
    scheduledAt: null,
    scheduledDate: null,
    startedAt: null,
    finishedAt: null,
    ...fields,
  };
}

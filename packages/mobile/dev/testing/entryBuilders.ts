import type { EntryDetailResponse, InviteResponse, TodoResponse } from '@featherline/shared';

import { buildPlayer } from './builders';

const FORM_DATA = { name: 'Mina Park', gender: 'f', birthYear: 1995, phone: '+44 7700 900001', club: null } as const;

export function buildEntry(fields: Partial<EntryDetailResponse> = {}): EntryDetailResponse {
  return {
    id: 'entry-1',
    eventId: 'event-1',
    eventName: 'Riverside Open',
    eventStatus: 'registration_open',
    eventStartDate: '2030-01-09',
    eventEndDate: '2030-01-10',
    categoryId: 'category-1',
    categoryName: 'XD A',
    discipline: 'XD',
    status: 'pending_partner',
    statusReason: null,
    teamName: null,
    submittedBy: 'user-mina',
    createdAt: '2030-01-01T09:00:00Z',
    playerIds: ['player-mina'],
    members: [{ player: buildPlayer('Mina Park'), formData: FORM_DATA }],
    invites: [],
    formData: FORM_DATA,
    missingFields: [],
    isDrawPublished: false,
    canEdit: true,
    canWithdraw: false,
    canLeave: false,
    canCancelInvites: false,
    canDropInvites: false,
    maxInviteeCount: 0,
    openInviteId: null,
    ...fields,
  };
}

export function buildEntryPage(...entries: EntryDetailResponse[]) {
  return { items: entries, nextCursor: null, totalCount: entries.length };
}

export function buildInvite(fields: Partial<InviteResponse> = {}): InviteResponse {
  return {
    id: 'invite-1',
    entryId: 'entry-1',
    status: 'sent',
    expiresAt: '2099-01-04T09:00:00Z',
    inviter: buildPlayer('Lena Vogt'),
    isFromOrganiser: false,
    inviteeUserId: 'user-theo',
    invitee: buildPlayer('Theo Marsh'),
    email: null,
    ...fields,
  };
}

export function buildTodoPage(...todos: (Partial<TodoResponse> & Pick<TodoResponse, 'kind'>)[]) {
  const defaults = { needsAction: true, entryId: 'entry-1', entry: buildEntry(), invite: null };
  const items = todos.map((todo, index) => ({ id: `todo-${index}`, ...defaults, ...todo }));
  return { items, nextCursor: null, actionCount: items.filter((todo) => todo.needsAction).length };
}

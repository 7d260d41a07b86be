import {
  ApiError,
  DISCIPLINES,
  ENTRY_STATUSES,
  type EntryResponse,
  getErrorMessage,
  type InviteResponse,
  joinDetails,
  type TonedLabel,
} from '@featherline/shared';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isPast } from 'date-fns/isPast';

import { isDoubles } from './invitees';

export function isEntryActive({ status }: EntryResponse): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}

export function isEntryCurrent(entry: EntryResponse): boolean {
  return isEntryActive(entry) && entry.eventStatus !== 'finished';
}

export function getOpenInvites(entry: EntryResponse): InviteResponse[] {
  return entry.invites.filter((invite) => invite.status === 'sent');
}

export function getEntryStatusLabel({ status, discipline }: EntryResponse): TonedLabel {
  const isWaitingForTeam = status === 'pending_partner' && !isDoubles(discipline);
  return { ...ENTRY_STATUSES[status], ...(isWaitingForTeam && { label: 'Waiting for players' }) };
}

/** "XD A with Theo Marsh", "Club teams · Harbour Firsts" or the category's name. */
export function formatEntrySummary(entry: EntryResponse, ownPlayerId: string | undefined): string {
  if (!isDoubles(entry.discipline)) return joinDetails(entry.categoryName, entry.teamName);

  const partner = entry.members.find(({ player }) => player.id !== ownPlayerId);
  const [invite] = getOpenInvites(entry);
  const partnerName = partner?.player.name ?? (invite && formatInviteeName(invite));
  return partnerName ? `${entry.categoryName} with ${partnerName}` : entry.categoryName;
}

/** "XD A · Mixed doubles", without the discipline when `name` already contains it. */
export function formatCategoryTitle(name: string, discipline: EntryResponse['discipline']): string {
  const { label } = DISCIPLINES[discipline];
  return joinDetails(name, !name.toLowerCase().includes(label.toLowerCase()) && label);
}

export function formatInviteeName({ invitee, email }: InviteResponse): string {
  return invitee?.name ?? email ?? 'a player invited by email';
}

/** "Waiting for Theo Marsh to accept" or "Waiting for 3 players to accept". */
export function formatOpenInvites(entry: EntryResponse): string {
  const names = getOpenInvites(entry).map(formatInviteeName);
  return `Waiting for ${names.length === 1 ? names[0] : `${names.length} players`} to accept`;
}

export function formatTimeLeft({ expiresAt }: InviteResponse): string {
  return isPast(expiresAt) ? 'expired' : `${formatDistanceToNowStrict(expiresAt)} left`;
}

/** The picker is one control, so it shows the first field message of a 422. */
export function getInviteErrorMessage(error: unknown): string | undefined {
  if (!error) return undefined;
  return Object.values(error instanceof ApiError ? error.fields : {})[0] ?? getErrorMessage(error);
}

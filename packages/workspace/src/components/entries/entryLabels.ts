import { formatCount, type InviteResponse, type ManagedEntryResponse } from '@featherline/shared';

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export function listOpenInvites(entry: ManagedEntryResponse): InviteResponse[] {
  return entry.invites.filter((invite) => invite.status === 'sent');
}

/** An entry that an organiser made for account holders has no members until one of them accepts. */
export function formatEntryName(entry: ManagedEntryResponse): string {
  const names = [
    ...entry.members.map((member) => member.player.name),
    ...listOpenInvites(entry).flatMap(({ invitee }) => (invitee ? `${invitee.name} (invited)` : [])),
  ];
  return entry.teamName ?? (names.join(' / ') || 'No players yet');
}

export function formatClubNames(clubNames: (string | null)[]): string {
  return [...new Set(clubNames.filter(Boolean))].join(' / ');
}

export function formatEntryClubs(entry: ManagedEntryResponse): string {
  return formatClubNames(entry.members.map((member) => member.formData?.club ?? member.player.clubName));
}

export function isEntryActive({ status }: ManagedEntryResponse): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}

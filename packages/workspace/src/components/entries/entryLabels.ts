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

export function formatEntryClubs(entry: ManagedEntryResponse): string {
  const clubs = entry.members.map((member) => member.formData?.club ?? member.player.clubName);
  return [...new Set(clubs.filter(Boolean))].join(' / ');
}

export function isEntryActive({ status }: ManagedEntryResponse): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}

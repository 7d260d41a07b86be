import type { Discipline, InviteeRequest, PlayerSummary } from '@featherline/shared';

export type Invitee = { player: PlayerSummary; email?: never } | { email: string; player?: never };

/** How many players the submitter of an entry invites. */
export const INVITEE_LIMITS: Record<Discipline, { minCount: number; maxCount: number }> = {
  MS: { minCount: 0, maxCount: 0 },
  WS: { minCount: 0, maxCount: 0 },
  MD: { minCount: 1, maxCount: 1 },
  WD: { minCount: 1, maxCount: 1 },
  XD: { minCount: 1, maxCount: 1 },
  '3v3': { minCount: 2, maxCount: 2 },
  team: { minCount: 2, maxCount: 19 },
};

export function isDoubles(discipline: Discipline): boolean {
  return INVITEE_LIMITS[discipline].maxCount === 1;
}

export function getInviteeKey(invitee: Invitee): string {
  return invitee.player ? invitee.player.id : invitee.email;
}

export function includesInvitee(invitees: Invitee[], invitee: Invitee): boolean {
  return invitees.map(getInviteeKey).includes(getInviteeKey(invitee));
}

export function toInviteeRequest({ player, email }: Invitee): InviteeRequest {
  return player ? { playerId: player.id } : { email };
}

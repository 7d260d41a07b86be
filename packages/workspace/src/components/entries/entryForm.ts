import {
  ApiError,
  type Discipline,
  type EntrantInput,
  type EntryForm,
  type EntryFormResponse,
  type Gender,
  type ManagedEntryResponse,
} from '@featherline/shared';

import { listOpenInvites } from './entryLabels';
import type { PlayerChoice } from './PlayerPicker';

/** A team can have more. */
export const MIN_PLAYER_COUNTS: Record<Discipline, number> = { MS: 1, WS: 1, MD: 2, WD: 2, XD: 2, '3v3': 3, team: 3 };

export interface DetailValues {
  gender: Gender | '';
  birthYear: string;
  club: string;
  phone: string;
}

type PlayerValues = PlayerChoice & DetailValues & { isNewPlayer: boolean };

export interface EntryFormValues {
  players: PlayerValues[];
  teamName: string;
  seed: string;
  isPaid: boolean;
}

export function buildDetailValues(formData?: EntryFormResponse | null): DetailValues {
  return {
    gender: formData?.gender ?? '',
    birthYear: formData?.birthYear?.toString() ?? '',
    club: formData?.club ?? '',
    phone: formData?.phone ?? '',
  };
}

export function buildPlayerValues(player?: { id: string; name: string }): PlayerValues {
  return { name: player?.name ?? '', playerId: player?.id ?? null, isNewPlayer: false, ...buildDetailValues() };
}

/** Pads or cuts `players` to the size of an entry in `discipline`. */
export function resizePlayers(players: PlayerValues[], discipline: Discipline): PlayerValues[] {
  const length = Math.max(MIN_PLAYER_COUNTS[discipline], discipline === 'team' ? players.length : 0);
  return Array.from({ length }, (_, index) => players[index] ?? buildPlayerValues());
}

export function buildBlankEntryValues(discipline: Discipline): EntryFormValues {
  return { players: resizePlayers([], discipline), teamName: '', seed: '', isPaid: false };
}

export function buildEntryValues(entry: ManagedEntryResponse): EntryFormValues {
  const players = [
    ...entry.members.map(({ player }) => player),
    ...listOpenInvites(entry).flatMap(({ invitee }) => invitee ?? []),
  ];
  return {
    players: resizePlayers(players.map(buildPlayerValues), entry.discipline),
    teamName: entry.teamName ?? '',
    seed: entry.seed?.toString() ?? '',
    isPaid: entry.isPaid,
  };
}

export function buildDetailsRequest({ gender, birthYear, club, phone }: DetailValues): EntryForm {
  return { gender: gender || null, birthYear: birthYear ? Number(birthYear) : null, club, phone };
}

function buildEntrantInput({ playerId, name, isNewPlayer, ...details }: PlayerValues): EntrantInput {
  return playerId ? { playerId } : { name, isNewPlayer, ...buildDetailsRequest(details) };
}

export function buildEntryRequest({ players, teamName, seed, isPaid }: EntryFormValues) {
  return {
    players: players.map(buildEntrantInput),
    teamName: teamName || null,
    seed: seed ? Number(seed) : null,
    isPaid,
  };
}

export function isNamesakeError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'already_entered';
}

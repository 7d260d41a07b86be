import type { MatchUpdate } from '../api/schema.generated';

const latestUpdates = new Map<unknown, MatchUpdate>();

export function recordMatchUpdate(update: MatchUpdate): void {
  const knownVersion = latestUpdates.get(update.matchId)?.version ?? 0;
  if (update.version > knownVersion) latestUpdates.set(update.matchId, update);
}

export function clearMatchUpdates(): void {
  latestUpdates.clear();
}

/**
 * Returns `data` with every match in it, at any depth, brought up to its latest recorded update.
 * Whatever holds no changed match keeps its identity, so only the rows of changed matches render again.
 */
export function applyMatchUpdates(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || latestUpdates.size === 0) return data;

  if (isVersionedMatch(data)) {
    const update = latestUpdates.get(data.id);
    if (!update || update.version <= data.version) return data;
    const { matchId, ...changes } = update;
    return { ...data, ...changes };
  }

  const entries = Object.entries(data);
  const values = entries.map(([, value]) => applyMatchUpdates(value));
  if (entries.every(([, value], index) => value === values[index])) return data;
  return Array.isArray(data) ? values : Object.fromEntries(entries.map(([key], index) => [key, values[index]]));
}

function isVersionedMatch(value: object): value is { id: string; version: number } {
  return 'id' in value && 'version' in value && 'games' in value;
}

import {
  type AuditAction,
  type AuditRecordResponse,
  formatCount,
  formatGames,
  type MatchResponse,
} from '@featherline/shared';

import { formatEntryCount } from '@/components/entries/entryLabels';
import { formatMatchCount, formatPairing } from '@/components/matches/matchLabels';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  entry_added: 'Entry added',
  entry_edited: 'Entry edited',
  entry_approved: 'Entry approved',
  entry_rejected: 'Entry rejected',
  entry_withdrawn: 'Entry withdrawn',
  entry_moved: 'Entry moved',
  entry_member_replaced: 'Player replaced',
  entries_imported: 'Entries imported',
  seeds_changed: 'Seeds changed',
  draw_generated: 'Draw made',
  draw_adjusted: 'Draw adjusted',
  draw_published: 'Draw published',
  draw_unpublished: 'Draw unpublished',
  draw_deleted: 'Draw deleted',
  reserve_promoted: 'Reserve brought in',
  lineup_set: 'Line-up set',
  result_entered: 'Result entered',
  result_corrected: 'Result corrected',
  result_cleared: 'Result cleared',
  schedule_published: 'Schedule published',
};

type ResultDetails = Partial<Pick<MatchResponse, 'status' | 'games'>>;

/** The API types `details` as free JSON. Which keys are present depends on the action. */
interface AuditDetails extends ResultDetails {
  previous?: ResultDetails | null;
  field?: string;
  value?: number | boolean | null;
  entryCount?: number;
  seedCount?: number;
  matchCount?: number;
}

/** Returns the sentence that follows the actor's name. */
export function describeAuditRecord(record: AuditRecordResponse): string {
  const details: AuditDetails = record.details;
  const { entryCount = 0, seedCount = 0, matchCount = 0, previous } = details;
  const entry = record.entryName || 'an entry';
  const category = record.categoryName ?? 'a deleted category';
  const match = record.match ? formatPairing(record.match) : 'a match';

  const sentences: Record<AuditAction, string> = {
    entry_added: `added ${entry}`,
    entry_edited: describeEntryEdit(entry, details),
    entry_approved: `approved ${entry}`,
    entry_rejected: `rejected ${entry}`,
    entry_withdrawn: `withdrew ${entry}`,
    entry_moved: `moved ${entry} to ${category}`,
    entry_member_replaced: `replaced a player in ${entry}`,
    entries_imported: `imported ${formatEntryCount(entryCount)}`,
    seeds_changed: seedCount
      ? `set ${formatCount(seedCount, 'seed')} in ${category}`
      : `cleared the seeds in ${category}`,
    draw_generated: `made the draw for ${category} with ${formatEntryCount(entryCount)}`,
    draw_adjusted: `swapped two positions in the draw for ${category}`,
    draw_published: `published the draw for ${category}`,
    draw_unpublished: `unpublished the draw for ${category}`,
    draw_deleted: `deleted the draw for ${category}`,
    reserve_promoted: `brought in ${entry} from the reserves`,
    lineup_set: `set the line-up for ${match}`,
    result_entered: `entered ${formatResult(details)} for ${match}`,
    result_corrected: `corrected ${match} from ${formatResult(previous)} to ${formatResult(details)}`,
    result_cleared: `cleared ${formatResult(previous)} from ${match}`,
    schedule_published: `published the time and court of ${record.match ? match : formatMatchCount(matchCount)}`,
  };
  return sentences[record.action];
}

function describeEntryEdit(entry: string, { field, value }: AuditDetails): string {
  switch (field) {
    case 'isPaid':
      return `marked ${entry} as ${value ? 'paid' : 'unpaid'}`;
    case 'seed':
      return value ? `made ${entry} seed ${value}` : `removed the seed of ${entry}`;
    case 'teamName':
      return `renamed the team ${entry}`;
    case 'players':
      return `changed the players of ${entry}`;
    default:
      return `corrected the details of ${entry}`;
  }
}

function formatResult(result: ResultDetails | null | undefined): string {
  const games = formatGames(result?.games ?? []);
  if (result?.status === 'walkover') return 'a walkover';
  if (result?.status === 'retired') return games ? `a retirement at ${games}` : 'a retirement';
  return games || 'the result';
}

import type { AttentionItem } from '@featherline/shared';

import { MIN_DRAW_ENTRY_COUNT } from '@/components/draws/slots';
import { formatEntryCount } from '@/components/entries/entryLabels';
import { formatMatchCount } from '@/components/matches/matchLabels';

interface AttentionLink {
  title: string;
  detail: string;
  /** Relative to the event. */
  path: string;
}

export function describeAttentionItem(
  { kind, count, categoryId }: AttentionItem,
  categoryName?: string,
): AttentionLink {
  const entries = formatEntryCount(count);

  switch (kind) {
    case 'pending_review':
      return { title: `${entries} to review`, detail: 'Approve or reject', path: 'entries?status=pending_review' };
    case 'pending_partner':
      return {
        title: `${entries} waiting for a partner`,
        detail: 'See who hasn’t answered',
        path: 'entries?status=pending_partner',
      };
    case 'gender_mismatch':
      return {
        title: `${entries} with a gender mismatch`,
        detail: 'Check that the category is right',
        path: 'entries?mismatch=yes',
      };
    case 'unpaid':
      return { title: `${entries} unpaid`, detail: 'Mark fees as they arrive', path: 'entries?paid=no' };
    case 'unscheduled_matches':
      return {
        title: `${formatMatchCount(count)} without a time`,
        detail: 'Open the schedule',
        path: 'schedule',
      };
    case 'not_in_draw':
      return {
        title: `${entries} not in the ${categoryName} draw`,
        detail: 'Draw again, or keep as reserves',
        path: `draws?category=${categoryId}`,
      };
    case 'too_few_entries':
      return {
        title: `${categoryName} has too few entries`,
        detail: `${count} approved, and a draw needs ${MIN_DRAW_ENTRY_COUNT}`,
        path: `entries?category=${categoryId}`,
      };
  }
}

import type {
  CategoryFormat,
  Discipline,
  EntryStatus,
  EventStatus,
  Gender,
  MatchStatus,
} from '../api/schema.generated';
import type { Tone } from '../theme/tokens';

export interface TonedLabel {
  label: string;
  tone: Tone;
}

export const DISCIPLINES: Record<Discipline, TonedLabel> = {
  MS: { label: 'Men’s singles', tone: 'men' },
  WS: { label: 'Women’s singles', tone: 'women' },
  MD: { label: 'Men’s doubles', tone: 'men' },
  WD: { label: 'Women’s doubles', tone: 'women' },
  XD: { label: 'Mixed doubles', tone: 'info' },
  team: { label: 'Team', tone: 'primary' },
  '3v3': { label: '3v3', tone: 'warning' },
};

export const EVENT_STATUSES: Record<EventStatus, TonedLabel> = {
  draft: { label: 'Draft', tone: 'neutral' },
  registration_open: { label: 'Open for entries', tone: 'primary' },
  registration_closed: { label: 'Entries closed', tone: 'warning' },
  in_progress: { label: 'On now', tone: 'danger' },
  finished: { label: 'Finished', tone: 'neutral' },
};

export const ENTRY_STATUSES: Record<EntryStatus, TonedLabel> = {
  pending_partner: { label: 'Waiting for partner', tone: 'warning' },
  pending_review: { label: 'Pending review', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export const MATCH_STATUSES: Record<MatchStatus, TonedLabel> = {
  scheduled: { label: 'Upcoming', tone: 'neutral' },
  live: { label: 'Live', tone: 'danger' },
  finished: { label: 'Finished', tone: 'neutral' },
  walkover: { label: 'Walkover', tone: 'warning' },
  retired: { label: 'Retired', tone: 'warning' },
};

export const CATEGORY_FORMAT_LABELS: Record<CategoryFormat, string> = {
  knockout: 'Knockout',
  groups: 'Groups',
  groups_knockout: 'Groups, then knockout',
};

export const GENDER_LABELS: Record<Gender, string> = { f: 'Female', m: 'Male', other: 'Other' };

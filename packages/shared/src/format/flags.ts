import type { FlagReason, FlagSubjectType } from '../api/schema.generated';

export const FLAG_SUBJECT_LABELS: Record<FlagSubjectType, string> = {
  report: 'Post',
  session: 'Session',
  club: 'Club',
  player: 'Profile',
};

export const FLAG_REASON_LABELS: Record<FlagReason, string> = {
  spam: 'Spam or scam',
  harassment: 'Harassment or hate',
  inappropriate: 'Inappropriate content',
  impersonation: 'Impersonation',
  other: 'Something else',
};

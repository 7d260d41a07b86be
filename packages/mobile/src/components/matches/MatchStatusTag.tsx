import { MATCH_STATUSES, type MatchStatus } from '@featherline/shared';

import { LiveTag, Tag } from '@/components/ui';

/** Renders nothing for a scheduled or finished match, whose score already says so. */
export function MatchStatusTag({ status }: { status: MatchStatus }) {
  if (status === 'scheduled' || status === 'finished') return null;
  return status === 'live' ? <LiveTag /> : <Tag {...MATCH_STATUSES[status]} />;
}

import { isMatchAbandoned, MATCH_STATUSES, type MatchResponse } from '@featherline/shared';

import { LiveTag, Tag } from '@/components/ui';

/** Renders nothing for a scheduled or finished match, whose score already says so. */
export function MatchStatusTag({ match }: { match: MatchResponse }) {
  const { status } = match;
  if (status === 'scheduled' || status === 'finished') return null;
  if (isMatchAbandoned(match)) return <Tag label="Not finished" />;
  return status === 'live' ? <LiveTag /> : <Tag {...MATCH_STATUSES[status]} />;
}

import { getMatchStatusLabel, MATCH_STATUSES, type MatchResponse } from '@featherline/shared';

import { LiveTag, Tag } from '@/components/ui';

/** Unless `isAlwaysShown`, renders nothing for a scheduled or finished match, whose score already says so. */
export function MatchStatusTag({ match, isAlwaysShown }: { match: MatchResponse; isAlwaysShown?: boolean }) {
  const statusLabel = getMatchStatusLabel(match);
  if (!isAlwaysShown && [MATCH_STATUSES.scheduled, MATCH_STATUSES.finished].includes(statusLabel)) return null;
  return statusLabel === MATCH_STATUSES.live ? <LiveTag /> : <Tag {...statusLabel} />;
}

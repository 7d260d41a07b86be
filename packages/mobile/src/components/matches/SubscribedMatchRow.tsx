import { isMatchComplete, useRoom } from '@featherline/shared';
import type { ComponentProps } from 'react';

import { MatchRow } from './MatchRow';

/** For a list that mixes events and sessions: names the match's parent and joins its room until it is complete. */
export function SubscribedMatchRow(props: ComponentProps<typeof MatchRow>) {
  useRoom(isMatchComplete(props.match) ? null : `match:${props.match.id}`);
  return <MatchRow showsParent {...props} />;
}

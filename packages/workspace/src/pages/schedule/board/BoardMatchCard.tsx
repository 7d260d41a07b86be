import type { BoardMatch } from '@featherline/shared';
import { mdiAlert, mdiBullhornOutline, mdiCheck, mdiPin } from '@mdi/js';

import { CategoryTag, Icon, LiveTag } from '@/components/ui';

import { formatShortRound, formatShortSideName, listSides } from '../scheduleLabels';
import classes from './BoardMatchCard.module.css';

export function BoardMatchCard({ match, hasConflict }: { match: BoardMatch; hasConflict?: boolean }) {
  return (
    <span className={classes.card} data-changed={match.isChanged} data-conflict={hasConflict}>
      <span className={classes.heading}>
        <span className={classes.category}>
          <CategoryTag name={match.categoryName} discipline={match.discipline} />
        </span>
        <span className={classes.round}>{formatShortRound(match)}</span>
        <StateMark match={match} />
        {hasConflict && <Icon path={mdiAlert} size={16} color="warning" />}
      </span>
      {listSides(match).map((side, index) => (
        <span key={index} className={classes.side} data-unknown={side.players.length === 0}>
          {formatShortSideName(side)}
        </span>
      ))}
    </span>
  );
}

function StateMark({ match }: { match: BoardMatch }) {
  if (match.status === 'live') return <LiveTag />;
  if (match.status !== 'scheduled') return <Icon path={mdiCheck} size={16} color="success" />;
  if (match.calledAt) return <Icon path={mdiBullhornOutline} size={16} color="primary" />;
  return match.isPinned && <Icon path={mdiPin} size={15} color="textMuted" />;
}

import { formatSideName, getAvatarColor, getInitial, type MatchSide } from '@featherline/shared';
import { Fragment } from 'react';

import classes from './SideLabel.module.css';

interface SideLabelProps {
  side: MatchSide;
  isWinner?: boolean;
  isMuted?: boolean;
  /** A second line, such as the club. */
  detail?: string;
}

/** The avatars, names and seed of a player, a pair or a team. */
export function SideLabel({ side, isWinner = false, isMuted = false, detail }: SideLabelProps) {
  const names = side.label && side.entryId ? [side.label] : side.players.map((player) => player.name);

  return (
    <span className={classes.label} data-winner={isWinner} data-muted={isMuted || names.length === 0}>
      <span aria-hidden className={classes.avatars}>
        {names.map((name, index) => (
          <span key={index} data-initial={getInitial(name)} style={{ background: getAvatarColor(name) }} />
        ))}
        {names.length === 0 && <span />}
      </span>
      <span className={classes.name}>
        {names.slice(0, -1).map((name, index) => (
          <Fragment key={index}>
            <span>{name} /</span>{' '}
          </Fragment>
        ))}
        <span>
          {names.at(-1) ?? formatSideName(side)}
          {side.seed !== null && (
            <span className={classes.seed} title={`Seed ${side.seed}`}>
              &nbsp;{side.seed}
            </span>
          )}
        </span>
        {detail && <span className={classes.detail}>{detail}</span>}
      </span>
    </span>
  );
}

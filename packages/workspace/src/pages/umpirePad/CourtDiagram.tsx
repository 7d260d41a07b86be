import { formatSideName, getMatchSide, getOpponent, type MatchResponse, type Side } from '@featherline/shared';
import { mdiBadminton } from '@mdi/js';

import { Icon } from '@/components/ui';
import type { Service, ServiceCourt } from '@/rules/serviceOrder';

import classes from './CourtDiagram.module.css';

interface CourtDiagramProps {
  match: MatchResponse;
  service: Service;
  leftSide: Side;
}

/** Returns the server's or receiver's name, or the side's name where its players are not tracked, and the partner's. */
function getPlayerNames(match: MatchResponse, service: Service, side: Side) {
  const matchSide = getMatchSide(match, side);
  const playerId = side === service.servingSide ? service.serverId : service.receiverId;
  const player = matchSide.players.find(({ id }) => id === playerId);
  const partner = player && matchSide.players.find(({ id }) => id !== playerId);
  return { name: player?.name ?? formatSideName(matchSide), partnerName: partner?.name };
}

/** The court as the umpire sees it from the chair. */
export function CourtDiagram({ match, service, leftSide }: CourtDiagramProps) {
  const serverName = getPlayerNames(match, service, service.servingSide).name;
  const servingEndName = service.servingSide === leftSide ? 'The side on your left' : 'The side on your right';
  const receiverName = getPlayerNames(match, service, getOpponent(service.servingSide)).name;

  function renderServiceCourt(side: Side, court: ServiceCourt) {
    const { name, partnerName } = getPlayerNames(match, service, side);
    const role = side === service.servingSide ? 'server' : 'receiver';
    const isInUse = court === service.court;
    return (
      <div className={classes.serviceCourt} data-role={isInUse ? role : undefined}>
        {isInUse && role === 'server' && <Icon path={mdiBadminton} />}
        <span className={classes.name}>{isInUse ? name : partnerName}</span>
      </div>
    );
  }

  // Players face the net, so the right service court is near the chair at the left end and far from it at the right.
  return (
    <figure className={classes.figure}>
      <div className={classes.court} aria-hidden>
        <div className={classes.end}>
          {renderServiceCourt(leftSide, 'left')}
          {renderServiceCourt(leftSide, 'right')}
        </div>
        <div className={classes.net} />
        <div className={classes.end}>
          {renderServiceCourt(getOpponent(leftSide), 'right')}
          {renderServiceCourt(getOpponent(leftSide), 'left')}
        </div>
      </div>
      <figcaption className={classes.caption}>
        <span className={classes.name}>
          <strong>{service.serverId ? serverName : servingEndName}</strong> to serve from the {service.court}
          {service.receiverId ? ` to ${receiverName}` : ' service court'}
        </span>
      </figcaption>
    </figure>
  );
}

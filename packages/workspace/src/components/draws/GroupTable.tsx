import {
  type DrawResponse,
  formatDifference,
  formatStandingNote,
  getEntrySide,
  joinDetails,
  type StandingResponse,
} from '@featherline/shared';

import { SideLabel } from '@/components/matches/SideLabel';

import classes from './GroupTable.module.css';

/** A group's standings, with the tie-break that decided each rank. */
export function GroupTable({ draw }: { draw: DrawResponse }) {
  const hasRubbers = draw.matches.some((match) => match.discipline === 'team');

  // The frame scrolls sideways on a small phone, so a keyboard must be able to focus it.
  return (
    <div tabIndex={0} className={classes.frame}>
      <table aria-label={`${draw.name} table`} className={classes.table}>
        <thead>
          <tr>
            <th colSpan={2} className={classes.groupName}>
              {draw.name}
            </th>
            <th title="Won and lost">W–L</th>
            {hasRubbers && <th>Rubbers</th>}
            <th>Games</th>
            <th>Points</th>
          </tr>
        </thead>
        <tbody>
          {draw.standings.map((standing) => (
            <StandingRow key={standing.entryId} standing={standing} hasRubbers={hasRubbers} />
          ))}
        </tbody>
      </table>
    </div>
  );
}

function StandingRow({ standing, hasRubbers }: { standing: StandingResponse; hasRubbers: boolean }) {
  const note = joinDetails(standing.isQualified && 'Qualified', formatStandingNote(standing));

  return (
    <tr data-qualified={standing.isQualified}>
      <td className={classes.rank}>{standing.rank}</td>
      <th scope="row" className={classes.entry}>
        <SideLabel
          side={getEntrySide(standing)}
          isWinner={standing.isQualified}
          isMuted={standing.isExcluded}
          detail={note}
        />
      </th>
      <td>
        {standing.won}–{standing.lost}
      </td>
      {hasRubbers && <DifferenceCell wonCount={standing.rubbersWon} lostCount={standing.rubbersLost} />}
      <DifferenceCell wonCount={standing.gamesWon} lostCount={standing.gamesLost} />
      <DifferenceCell wonCount={standing.pointsWon} lostCount={standing.pointsLost} />
    </tr>
  );
}

function DifferenceCell({ wonCount, lostCount }: { wonCount: number; lostCount: number }) {
  return <td title={`Won ${wonCount}, lost ${lostCount}`}>{formatDifference(wonCount, lostCount)}</td>;
}

import {
  formatScoring,
  formatSideName,
  getMatchSide,
  joinDetails,
  type MatchResponse,
  type Side,
  SIDES,
} from '@featherline/shared';
import { QRCodeSVG } from 'qrcode.react';

import { formatRound, formatTimeAndCourt } from '@/components/matches/matchLabels';
import { useAbsoluteUrl } from '@/hooks/useAbsoluteUrl';
import { getUmpirePadPath } from '@/utils/matchDayPaths';

import classes from './ScoreSheet.module.css';

const RALLY_COLUMN_COUNT = 40;
const FOOTER_FIELDS = ['Start', 'End', 'Winner', 'Umpire’s signature'];

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

export function ScoreSheet({ match }: { match: MatchResponse }) {
  const padUrl = useAbsoluteUrl(getUmpirePadPath(match));
  const title = joinDetails(match.categoryName, formatRound(match));
  const gameNumbers = listNumbers(match.scoring.bestOf);
  // Doubles records who serves each rally. In singles and 3v3, only the serving side is recorded.
  const rowLabels = ['MD', 'WD', 'XD'].includes(match.discipline) ? ['A1', 'A2', 'B1', 'B2'] : ['A', 'B'];

  return (
    <article aria-label={title} className={classes.scoreSheet}>
      <header className={classes.header}>
        <div>
          <span>{joinDetails(match.eventName, formatScoring(match.scoring))}</span>
          <h2>{title}</h2>
          <strong>{formatTimeAndCourt(match)}</strong>
        </div>
        <span>Score on a phone</span>
        <QRCodeSVG title="QR code of the umpire pad" value={padUrl} size={64} />
      </header>

      <table className={classes.result}>
        <thead>
          <tr>
            <td />
            {gameNumbers.map((gameNumber) => (
              <th key={gameNumber}>Game {gameNumber}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {SIDES.map((side) => (
            <tr key={side}>
              <th scope="row">
                <span>{side}</span> {formatKnownSideName(match, side)}
              </th>
              {gameNumbers.map((gameNumber) => (
                <td key={gameNumber} />
              ))}
            </tr>
          ))}
        </tbody>
      </table>

      {/* A long game continues in the next grid, so there is one spare. */}
      {listNumbers(gameNumbers.length + 1).map((gridNumber) => (
        <RallyGrid key={gridNumber} rowLabels={rowLabels} />
      ))}

      <footer className={classes.footer}>
        {FOOTER_FIELDS.map((label) => (
          <span key={label}>{label}</span>
        ))}
      </footer>
    </article>
  );
}

/** Leaves an unknown side blank, to be written in. */
function formatKnownSideName(match: MatchResponse, side: Side): string {
  const matchSide = getMatchSide(match, side);
  return matchSide.entryId ? formatSideName(matchSide) : '';
}

function RallyGrid({ rowLabels }: { rowLabels: string[] }) {
  const rowCount = rowLabels.length;
  const columnLines = listNumbers(RALLY_COLUMN_COUNT - 1).map((x) => `M${x} 0V${rowCount}`);
  const rowLines = listNumbers(rowCount - 1).map((y) => `M0 ${y}H${RALLY_COLUMN_COUNT}`);

  return (
    <div aria-hidden className={classes.rallies}>
      <div>
        {rowLabels.map((label) => (
          <span key={label}>{label}</span>
        ))}
      </div>
      <svg viewBox={`0 0 ${RALLY_COLUMN_COUNT} ${rowCount}`} preserveAspectRatio="none">
        <path d={[...columnLines, ...rowLines].join('')} strokeWidth={0.5} />
        <path d={`M0 ${rowCount / 2}H${RALLY_COLUMN_COUNT}`} strokeWidth={1.25} />
      </svg>
    </div>
  );
}

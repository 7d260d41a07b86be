import {
  type BracketCell,
  type BracketRound,
  buildBracketRounds,
  type DrawResponse,
  findChampion,
  type MatchResponse,
} from '@featherline/shared';
import type { ReactNode } from 'react';

import { MatchCard } from '@/components/matches/MatchCard';
import { SideLabel } from '@/components/matches/SideLabel';

import classes from './Bracket.module.css';
import { getFeederSlots, getSlotSide, listSlots, type LocatedSlot } from './slots';

interface BracketProps {
  draw: DrawResponse;
  /** One section from `buildBracketSections`. Defaults to the whole bracket. */
  rounds?: BracketRound[];
  /** The entry whose path is outlined. Defaults to the champion. */
  highlightedEntryId?: string | null;
  onSelectMatch?: (match: MatchResponse) => void;
  /** Replaces each first-round card, given its two slots. */
  renderSlots?: (slots: LocatedSlot[]) => ReactNode;
}

/** A knockout tree. It does not scroll by itself; `--bracket-column-width` sets a round's minimum width. */
export function Bracket({
  draw,
  rounds = buildBracketRounds(draw),
  highlightedEntryId,
  onSelectMatch,
  renderSlots,
}: BracketProps) {
  const drawSlots = listSlots(draw);
  const pathEntryId = highlightedEntryId ?? findChampion(draw)?.entryId;
  const thirdPlaceMatch = draw.matches.find((match) => match.id === draw.thirdPlaceMatchId);

  function renderCard({ match, position }: BracketCell, roundNumber: number) {
    const slots = getFeederSlots(drawSlots, position);
    if (renderSlots && roundNumber === 1) return renderSlots(slots);
    return match ? <MatchCard match={match} onSelect={onSelectMatch} /> : <ByeCard slots={slots} />;
  }

  return (
    <div className={classes.bracket}>
      {rounds.map(({ roundNumber, shortName, cells }) => {
        const roundName = cells.find((cell) => cell.match)?.match?.round ?? shortName;
        return (
          <section key={roundNumber} aria-label={roundName} className={classes.round}>
            <h3 className={classes.roundName}>{roundName}</h3>
            <div className={classes.cells}>
              {cells.map((cell) => (
                <div key={cell.position} className={classes.cell} data-highlighted={hasEntry(cell, pathEntryId)}>
                  {renderCard(cell, roundNumber)}
                </div>
              ))}
            </div>
            {thirdPlaceMatch && roundNumber === draw.roundCount && (
              <div className={classes.thirdPlace}>
                <h3 className={classes.roundName}>{thirdPlaceMatch.round}</h3>
                <MatchCard match={thirdPlaceMatch} onSelect={onSelectMatch} />
              </div>
            )}
          </section>
        );
      })}
    </div>
  );
}

function ByeCard({ slots }: { slots: LocatedSlot[] }) {
  return (
    <div className={classes.bye}>
      {slots.map((slot) => (
        <SideLabel key={slot.position} side={getSlotSide(slot)} />
      ))}
    </div>
  );
}

function hasEntry({ match, slot }: BracketCell, entryId: string | null | undefined): boolean {
  return Boolean(entryId) && [match?.entryAId, match?.entryBId, slot?.entryId].includes(entryId);
}

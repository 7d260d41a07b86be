import { buildBracketRounds, findChampion } from '@featherline/shared';
import { useState } from 'react';

import { MatchRow } from '@/components/matches/MatchRow';
import { Column, RowGroup, ScrollContent, Section, SegmentedControl } from '@/components/ui';

import { Bracket } from './Bracket';
import type { DrawViewProps } from './types';

// The bracket renders again only when the scroll offset crosses a multiple of this.
const OFFSET_STEP = 300;

export function BracketView({ draw, query, header }: DrawViewProps) {
  const [firstRoundName, setFirstRoundName] = useState<string>();
  const [scrollOffset, setScrollOffset] = useState(0);

  const rounds = buildBracketRounds(draw);
  const shownRounds = rounds.slice(
    Math.max(
      0,
      rounds.findIndex((round) => round.shortName === firstRoundName),
    ),
  );
  const thirdPlaceMatch = draw.matches.find((match) => match.id === draw.thirdPlaceMatchId);

  return (
    <ScrollContent
      onRefresh={query.refetch}
      onOffsetChange={(offset) => setScrollOffset(Math.round(offset / OFFSET_STEP) * OFFSET_STEP)}
    >
      <Column gap="sm">
        {header}
        {rounds.length > 1 && (
          <SegmentedControl
            options={rounds.map(({ shortName }) => ({ value: shortName, label: shortName }))}
            value={shownRounds[0]?.shortName}
            onChange={setFirstRoundName}
          />
        )}
      </Column>
      <Bracket
        key={`${draw.id}/${shownRounds.length}`}
        rounds={shownRounds}
        championEntryId={findChampion(draw)?.entryId}
        scrollOffset={scrollOffset}
      />
      {thirdPlaceMatch && (
        <Section title="Third place">
          <RowGroup>
            <MatchRow match={thirdPlaceMatch} />
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}

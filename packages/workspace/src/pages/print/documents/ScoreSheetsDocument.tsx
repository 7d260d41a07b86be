import { isMatchComplete, type MatchResponse } from '@featherline/shared';
import { TextInput } from '@mantine/core';
import { useState } from 'react';

import { filterMatches } from '@/components/matches/matchFilters';
import { QueryState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useEventMatchesQuery } from '@/queries/matches';
import { hasBothSides } from '@/rules/matchReadiness';

import { PrintPreview } from '../PrintPreview';
import { Sheet } from '../Sheet';
import { useMatchFilters, useSelectFilter } from '../useFilters';
import { ScoreSheet } from './ScoreSheet';

const MATCHES_PER_SHEET = 2;
// A larger document makes the preview and the browser's print dialog slow.
const MATCHES_PER_BATCH = 100;

const SCOPE_OPTIONS = [
  { value: '', label: 'Players known' },
  { value: 'all', label: 'Later rounds too' },
];

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  const length = Math.ceil(items.length / chunkSize);
  return Array.from({ length }, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}

export function ScoreSheetsDocument() {
  return (
    <QueryState query={useEventMatchesQuery(useManagedEvent().id)} errorTitle="Couldn’t load the matches">
      {(matches) => <ScoreSheets matches={matches.filter((match) => !isMatchComplete(match))} />}
    </QueryState>
  );
}

function ScoreSheets({ matches }: { matches: MatchResponse[] }) {
  const [searchQuery, setSearchQuery] = useState('');
  const scope = useSelectFilter('scope', 'Matches', SCOPE_OPTIONS);
  const { selects, filteredMatches } = useMatchFilters(scope.value ? matches : matches.filter(hasBothSides));

  const batches = splitIntoChunks(filterMatches(filteredMatches, null, searchQuery), MATCHES_PER_BATCH);
  const batchOptions = batches.map(({ length }, index) => ({
    value: index === 0 ? '' : String(index),
    label: `Matches ${index * MATCHES_PER_BATCH + 1}–${index * MATCHES_PER_BATCH + length}`,
  }));
  const batch = useSelectFilter('batch', 'Batch', batchOptions);

  const filters = (
    <>
      {selects}
      {scope.select}
      <TextInput
        type="search"
        label="Player"
        placeholder="Anyone"
        value={searchQuery}
        onChange={({ currentTarget }) => setSearchQuery(currentTarget.value)}
      />
      {batches.length > 1 && batch.select}
    </>
  );
  const sheets = splitIntoChunks(batches[Number(batch.value)] ?? [], MATCHES_PER_SHEET).map((sheetMatches, index) => (
    <Sheet key={index}>
      {sheetMatches.map((match) => (
        <ScoreSheet key={match.id} match={match} />
      ))}
    </Sheet>
  ));
  const emptyMessage =
    matches.length > 0 ? 'No match fits these filters.' : 'No published draw has a match left to play.';
  return <PrintPreview filters={filters} emptyMessage={emptyMessage} sheets={sheets} />;
}

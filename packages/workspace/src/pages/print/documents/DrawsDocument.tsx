import { type CategoryResponse, type DrawResponse, joinDetails, type ManagedDrawPage } from '@featherline/shared';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { Bracket } from '@/components/draws/Bracket';
import { buildBracketSections } from '@/components/draws/bracketSections';
import { GroupTable } from '@/components/draws/GroupTable';
import { MatchCard } from '@/components/matches/MatchCard';
import { QueryState } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { buildManagedDrawsOptions } from '@/queries/draws';

import { FitToPage } from '../FitToPage';
import { PrintPreview } from '../PrintPreview';
import { Sheet } from '../Sheet';
import { useCategoryFilter } from '../useFilters';
import classes from './DrawsDocument.module.css';

const SLOTS_PER_SHEET = 16;
// How many rounds fit across a sheet at full size.
const ROUNDS_PER_SHEET = 2.9;

function combineQueries(queries: UseQueryResult<ManagedDrawPage>[]) {
  const drawPages = queries.flatMap((query) => query.data ?? []);
  return {
    data: drawPages.length === queries.length ? drawPages : undefined,
    error: queries.find((query) => query.error)?.error,
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

export function DrawsDocument() {
  const { categories } = useManagedEvent();
  const categoryFilter = useCategoryFilter();
  const drawsQuery = useQueries({ queries: categories.map(buildManagedDrawsOptions), combine: combineQueries });

  return (
    <QueryState query={drawsQuery} errorTitle="Couldn’t load the draws">
      {(drawPages) => (
        <PrintPreview
          filters={categoryFilter.select}
          emptyMessage="Make a draw on the Draws page first."
          sheets={categories.flatMap((category, index) => {
            const drawPage = drawPages[index];
            return drawPage && categoryFilter.acceptsValue(category.id) ? renderSheets(category, drawPage) : [];
          })}
        />
      )}
    </QueryState>
  );
}

function renderSheets(category: CategoryResponse, { items: draws, isPublished }: ManagedDrawPage) {
  const title = isPublished ? category.name : `${category.name} (draft)`;
  const groups = draws.filter((draw) => draw.drawType === 'group');
  const bracketSheets = draws.flatMap((draw) => (draw.drawType === 'group' ? [] : renderBracketSheets(title, draw)));
  if (groups.length === 0) return bracketSheets;

  const groupsSheet = (
    <Sheet key={category.id} title={title} detail="Groups">
      {groups.map((group) => (
        <GroupBlock key={group.id} group={{ ...group, name: joinDetails(title, group.name) }} />
      ))}
    </Sheet>
  );
  return [groupsSheet, ...bracketSheets];
}

function renderBracketSheets(title: string, draw: DrawResponse) {
  return buildBracketSections(draw, SLOTS_PER_SHEET).map(({ name, rounds }, index, { length }) => (
    <Sheet
      key={`${draw.id}/${name}`}
      title={title}
      detail={joinDetails(name, length > 1 && `Part ${index + 1} of ${length}`)}
    >
      <FitToPage maxZoom={ROUNDS_PER_SHEET / rounds.length}>
        <div className={classes.draw} data-fills-page={2 ** rounds.length >= SLOTS_PER_SHEET}>
          <Bracket draw={draw} rounds={rounds} />
        </div>
      </FitToPage>
    </Sheet>
  ));
}

function GroupBlock({ group }: { group: DrawResponse }) {
  return (
    <div className={`${classes.draw} ${classes.group}`}>
      <FitToPage>
        <GroupTable draw={group} />
      </FitToPage>
      <div className={classes.matches}>
        {group.matches.map((match) => (
          <MatchCard key={match.id} match={match} />
        ))}
      </div>
    </div>
  );
}

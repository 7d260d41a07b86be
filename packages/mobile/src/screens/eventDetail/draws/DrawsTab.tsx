import type { CategoryResponse, DrawResponse, EventResponse } from '@featherline/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { Chip, ChipRow, EmptyState, QueryState, ScrollContent } from '@/components/ui';
import { MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';
import { useDrawsQuery } from '@/queries/events';

import { CoverageBanner } from '../CoverageBanner';
import { BracketView } from './BracketView';
import { GroupView } from './GroupView';

const STAGE_LABELS = { qualifying: 'Qualifying', knockout: 'Main draw' };

export function DrawsTab({ event }: { event: EventResponse }) {
  const categories = event.categories.filter((category) => category.hasPublishedDraw);
  const [categoryId, setCategoryId] = useState(useLocalSearchParams<{ categoryId?: string }>().categoryId);
  const selectedCategory = categories.find(({ id }) => id === categoryId) ?? categories[0];

  return (
    <>
      <View style={styles.categoryBar}>
        <CoverageBanner event={event} />
        <ChipRow>
          {categories.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === selectedCategory?.id} onPress={() => setCategoryId(id)} />
          ))}
        </ChipRow>
      </View>
      {selectedCategory ? <CategoryDraws key={selectedCategory.id} category={selectedCategory} /> : <NoDraws />}
    </>
  );
}

function CategoryDraws({ category }: { category: CategoryResponse }) {
  const drawsQuery = useDrawsQuery(category.eventId, category.id);
  const [drawId, setDrawId] = useState<string>();

  return (
    <QueryState query={drawsQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load the draw">
      {({ items: draws }) => {
        const selectedDraw = draws.find(({ id }) => id === drawId) ?? findCurrentDraw(draws);
        if (!selectedDraw) return <NoDraws />;

        const DrawView = selectedDraw.drawType === 'group' ? GroupView : BracketView;
        const stageChips = draws.length > 1 && (
          <ChipRow>
            {draws.map((draw) => (
              <Chip
                key={draw.id}
                label={formatStageName(draw, draws)}
                isSelected={draw === selectedDraw}
                onPress={() => setDrawId(draw.id)}
              />
            ))}
          </ChipRow>
        );
        return <DrawView draw={selectedDraw} query={drawsQuery} header={stageChips} />;
      }}
    </QueryState>
  );
}

/** The knockout once it has an entry, and the first stage until then. */
function findCurrentDraw(draws: DrawResponse[]): DrawResponse | undefined {
  return draws.find((draw) => draw.drawType === 'knockout' && draw.slots.some((slot) => slot.entryId)) ?? draws[0];
}

function formatStageName({ name, drawType }: DrawResponse, draws: DrawResponse[]): string {
  const isOnlyOfType = draws.filter((draw) => draw.drawType === drawType).length === 1;
  return drawType !== 'group' && isOnlyOfType ? STAGE_LABELS[drawType] : name;
}

function NoDraws() {
  return (
    <ScrollContent>
      <EmptyState icon="bracket" title="No draws yet" message="They appear here as soon as they are published." />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  categoryBar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});

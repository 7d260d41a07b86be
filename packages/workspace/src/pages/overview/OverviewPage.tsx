import { type CategoryOverview, EVENT_STATUSES, type EventOverview } from '@featherline/shared';
import { SimpleGrid, Skeleton, useMatches } from '@mantine/core';

import { Page, QueryState, RowListSkeleton, SplitLayout, StatCard, Tag } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useEventOverviewQuery } from '@/queries/events';

import { AttentionList } from './AttentionList';
import { CategoryProgress } from './CategoryProgress';
import { NextStepCard } from './NextStepCard';
import { ShareCard } from './ShareCard';
import { StatusCard } from './StatusCard';

export function OverviewPage() {
  const event = useManagedEvent();
  const overviewQuery = useEventOverviewQuery(event.id);

  const skeleton = (
    <SplitLayout aside={<RowListSkeleton />}>
      <Skeleton height={160} radius="lg" />
      <RowListSkeleton />
    </SplitLayout>
  );

  return (
    <Page title="Overview" caption={event.name} actions={<Tag {...EVENT_STATUSES[event.status]} />}>
      <QueryState query={overviewQuery} skeleton={skeleton} errorTitle="Couldn’t load the overview">
        {(overview) => <OverviewContent {...overview} />}
      </QueryState>
    </Page>
  );
}

function OverviewContent({ nextStep, attention, categories }: EventOverview) {
  const hasTwoColumns = useMatches({ base: false, lg: true }, { getInitialValueInEffect: false });
  const attentionList = <AttentionList items={attention} categories={categories} />;
  const aside = (
    <>
      {hasTwoColumns && attentionList}
      <StatusCard nextStep={nextStep} />
      <ShareCard />
    </>
  );

  return (
    <SplitLayout aside={aside}>
      <NextStepCard nextStep={nextStep} categories={categories} />
      <EventTotals categories={categories} />
      {!hasTwoColumns && attentionList}
      {categories.length > 0 && <CategoryProgress categories={categories} />}
    </SplitLayout>
  );
}

function EventTotals({ categories }: { categories: CategoryOverview[] }) {
  const { playerCount } = useManagedEvent();
  const sumCounts = (name: keyof CategoryOverview & `${string}Count`) =>
    categories.reduce((sum, category) => sum + category[name], 0);
  const publishedDrawCount = categories.filter((category) => category.hasPublishedDraw).length;

  return (
    <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs">
      <StatCard label="Entries" value={sumCounts('entryCount')} />
      <StatCard label="Players" value={playerCount} />
      <StatCard label="Draws published" value={`${publishedDrawCount} of ${categories.length}`} />
      <StatCard label="Matches played" value={`${sumCounts('completedMatchCount')} of ${sumCounts('matchCount')}`} />
    </SimpleGrid>
  );
}

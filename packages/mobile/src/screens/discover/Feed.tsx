import { type FeedItemResponse, type FeedSection, flattenPages, isMatchComplete } from '@featherline/shared';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { NextMatchCard } from '@/components/matches/NextMatchCard';
import { SubscribedMatchRow } from '@/components/matches/SubscribedMatchRow';
import { CardList, Column, QueryFallback, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRecentAgeLabel } from '@/hooks/useRecentAgeLabel';
import { refetchDiscover, useFeedQuery } from '@/queries/discover';
import { isEmptyList, removeDuplicateIds } from '@/utils/lists';
import { groupIntoSections } from '@/utils/sections';

import { FollowSuggestions } from './FollowSuggestions';
import { LiveStrip } from './LiveStrip';
import type { MatchListProps } from './MatchPanes';

const SECTION_TITLES: Record<FeedSection, string> = {
  live: 'Following',
  recent: 'Following',
  upcoming: 'Coming up',
  earlier: 'Earlier',
};

export function Feed({ onOpen }: MatchListProps) {
  const feedQuery = useFeedQuery();
  const items = removeDuplicateIds(flattenPages(feedQuery.data));
  const suggestions = useSuggestionsVisibility(isEmptyList(feedQuery.data));

  function refreshFeed(): Promise<void> {
    suggestions.hide();
    return refetchDiscover();
  }

  return (
    <CardList
      query={{ ...feedQuery, refetch: refreshFeed }}
      header={
        <Column gap="lg" style={{ paddingBottom: spacing.xs }}>
          <NextMatchCard onOpen={onOpen} />
          <LiveStrip onOpen={onOpen} />
          {suggestions.isVisible && <FollowSuggestions hasFeedItems={items.length > 0} onShowFeed={suggestions.hide} />}
        </Column>
      }
      sections={groupIntoSections(items, (item) => SECTION_TITLES[item.section])}
      renderItem={(item) => <FeedRow item={item} onOpen={onOpen} />}
      emptyState={
        !feedQuery.data && (
          <Section title="Following">
            <QueryFallback query={feedQuery} skeleton={<MatchListSkeleton />} errorTitle="Couldn’t load your feed" />
          </Section>
        )
      }
    />
  );
}

/** Suggestions appear with an empty feed and stay while it fills, until they are hidden or the screen loses focus. */
function useSuggestionsVisibility(isFeedEmpty: boolean) {
  const isFocused = useIsFocused();
  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = isFeedEmpty || (wasVisible && isFocused);
  const shouldStayVisible = isVisible && isFocused;
  if (shouldStayVisible !== wasVisible) setWasVisible(shouldStayVisible);

  return { isVisible, hide: () => setWasVisible(false) };
}

function FeedRow({ item: { match, createdAt, section }, onOpen }: MatchListProps & { item: FeedItemResponse }) {
  const ageLabel = useRecentAgeLabel(createdAt);
  const isRecentResult = section === 'recent' && isMatchComplete(match) && match.finishedAt !== null;
  return <SubscribedMatchRow match={match} timeLabel={isRecentResult ? ageLabel : undefined} onOpen={onOpen} />;
}

import type { MatchResponse } from '@featherline/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MatchListSkeleton } from '@/components/matches/MatchListSkeleton';
import { MatchRow } from '@/components/matches/MatchRow';
import { Card, Icon, type IconName, RetryRow, Row, RowGroup, Section, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useLiveMatches } from '@/queries/discover';

import type { MatchListProps } from './MatchPanes';

const MAX_CARD_COUNT = 10;
const MAX_STACKED_ROW_COUNT = 2;
const CARD_GAP = 10;
const NEXT_CARD_VISIBLE_WIDTH = 36;

interface MatchLayoutProps extends MatchListProps {
  matches: MatchResponse[];
}

export function LiveStrip({ onOpen }: MatchListProps) {
  const { query, matches, totalCount } = useLiveMatches();
  // Oldest first, so that a match that starts does not displace the card in view.
  const shownMatches = matches.slice(0, MAX_CARD_COUNT).reverse();
  const MatchLayout = useIsNarrowLayout() ? MatchStack : MatchCarousel;
  const showAllAction = {
    label: `All ${totalCount}`,
    accessibilityLabel: `All ${totalCount} live now`,
    onPress: () => router.push('/live'),
  };

  return (
    <Section title="Live now" action={totalCount > 1 ? showAllAction : undefined}>
      {matches.length > 0 && <MatchLayout matches={shownMatches} onOpen={onOpen} />}
      {query.data && matches.length === 0 && <StatusCard icon="scoreboard" text="Nobody is on court right now." />}
      {query.isLoadingError && <RetryRow title="Couldn’t load live matches" onRetry={query.refetch} />}
      {query.isPending && <PendingStrip isOffline={query.isPaused} />}
    </Section>
  );
}

function MatchCarousel({ matches, onOpen }: MatchLayoutProps) {
  const [stripWidth, setStripWidth] = useState(useWindowDimensions().width);
  const cardWidth = stripWidth - spacing.lg - (matches.length > 1 ? CARD_GAP + NEXT_CARD_VISIBLE_WIDTH : spacing.lg);

  return (
    <ScrollView
      horizontal
      testID="live-strip"
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {matches.map((match) => (
        <Card key={match.id} style={[styles.card, { width: cardWidth }]}>
          <MatchRow match={match} onOpen={onOpen} />
        </Card>
      ))}
    </ScrollView>
  );
}

function MatchStack({ matches, onOpen }: MatchLayoutProps) {
  return (
    <RowGroup>
      {matches.slice(0, MAX_STACKED_ROW_COUNT).map((match) => (
        <MatchRow key={match.id} match={match} onOpen={onOpen} />
      ))}
    </RowGroup>
  );
}

function PendingStrip({ isOffline }: { isOffline: boolean }) {
  if (isOffline) return <StatusCard icon="offline" text="Live scores will load when you reconnect." />;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <MatchListSkeleton rowCount={1} />
    </View>
  );
}

function StatusCard({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} />
        <Text color="textMuted">{text}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cards: { gap: CARD_GAP, paddingHorizontal: spacing.lg },
  card: { padding: 0 },
});

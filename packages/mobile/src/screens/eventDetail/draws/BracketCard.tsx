import {
  type BracketCell,
  describeMatch,
  formatDateTime,
  getEntrySide,
  joinDetails,
  type MatchResponse,
  SIDES,
} from '@featherline/shared';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MatchStatusTag } from '@/components/matches/MatchStatusTag';
import { SideAvatars } from '@/components/matches/SideAvatars';
import { SideName } from '@/components/matches/SideName';
import { SideScoreLine } from '@/components/matches/SideScoreLine';
import { useIsOwnMatch } from '@/components/matches/useIsOwnMatch';
import { Card, Column, Row, RowContainer, Tag } from '@/components/ui';
import { createStyles, spacing } from '@/constants/theme';
import { openMatch } from '@/utils/navigation';

interface BracketCardProps extends Omit<BracketCell, 'position'>, Pick<ViewProps, 'onLayout'> {
  isChampionPath: boolean;
}

export const BracketCard = memo(function BracketCard({ match, slot, isChampionPath, onLayout }: BracketCardProps) {
  const styles = useStyles();
  if (!match && !slot) return null;

  return (
    <View onLayout={onLayout}>
      <Card style={[styles.card, isChampionPath && styles.championCard]}>
        {match && <MatchContent match={match} />}
        {slot && (
          <Row style={[styles.content, styles.bye]}>
            <SideAvatars side={getEntrySide(slot)} />
            <Column fill>
              <SideName side={getEntrySide(slot)} hasPlayerLinks />
            </Column>
            <Tag label="Bye" />
          </Row>
        )}
      </Card>
      {match && (
        <View aria-hidden style={styles.badge}>
          <MatchStatusTag match={match} />
          {match.status === 'scheduled' && match.scheduledAt !== null && (
            <Tag label={joinDetails(formatDateTime(match.scheduledAt, match.timeZone), match.court)} />
          )}
        </View>
      )}
    </View>
  );
});

/** The whole card takes presses. Its button is a sibling of the links, because a screen reader skips nested controls. */
function MatchContent({ match }: { match: MatchResponse }) {
  const styles = useStyles();
  const handlePress = () => openMatch(match.id);

  return (
    <RowContainer
      accessible={false}
      role="group"
      tabIndex={-1}
      isHighlighted={useIsOwnMatch(match)}
      onPress={handlePress}
      style={styles.content}
    >
      <RowContainer
        aria-label={describeMatch(match)}
        onPress={handlePress}
        onAccessibilityTap={handlePress}
        style={StyleSheet.absoluteFill}
      />
      {SIDES.map((side) => (
        <SideScoreLine key={side} match={match} side={side} hasPlayerLinks />
      ))}
    </RowContainer>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 0 },
  championCard: { borderColor: colors.primary },
  content: { gap: 10, paddingHorizontal: 10, paddingVertical: spacing.md },
  bye: { gap: 6 },
  // Overlaps the card's top edge, so that a status does not change the card's height.
  badge: { position: 'absolute', right: spacing.md, bottom: '100%', marginBottom: -9, pointerEvents: 'none' },
}));

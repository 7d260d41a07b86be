import { formatCount, type HeadToHeadResponse } from '@featherline/shared';
import { View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { ComparedSide } from './ComparedSide';
import type { Comparison } from './comparison';

export function TallyCard({ comparison, totals }: { comparison: Comparison; totals?: HeadToHeadResponse }) {
  const styles = useStyles();
  const isStacked = useIsNarrowLayout();

  return (
    <Card style={styles.card}>
      <View style={[styles.sides, !isStacked && styles.sideBySide]}>
        <ComparedSide comparison={comparison} side="sideA" fill={!isStacked} />
        <Tally totals={totals} />
        <ComparedSide comparison={comparison} side="sideB" fill={!isStacked} />
      </View>
      {totals && totals.winsA + totals.winsB > 0 && (
        <>
          <ProportionBar label="Games" countA={totals.gamesA} countB={totals.gamesB} />
          <ProportionBar label="Points" countA={totals.pointsA} countB={totals.pointsB} />
        </>
      )}
    </Card>
  );
}

function Tally({ totals }: { totals?: HeadToHeadResponse }) {
  return (
    <Column accessible aria-live="polite" align="center" justify="center">
      <Text variant="display" isNumeric color={totals ? 'text' : 'textMuted'}>
        {totals ? `${totals.winsA}–${totals.winsB}` : 'v'}
      </Text>
      {totals && (
        <Text variant="caption" color="textMuted">
          {formatCount(totals.winsA + totals.winsB, 'match', 'matches')}
        </Text>
      )}
    </Column>
  );
}

function ProportionBar({ label, countA, countB }: { label: string; countA: number; countB: number }) {
  const styles = useStyles();
  return (
    <Column accessible aria-label={`${label}: ${countA} to ${countB}`} gap="xs">
      <Row>
        <Text weight="700" isNumeric style={styles.count}>
          {countA}
        </Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="700" isNumeric align="right" style={styles.count}>
          {countB}
        </Text>
      </Row>
      <Row gap="xs">
        {countA > 0 && <View style={[styles.bar, styles.barA, { flexGrow: countA }]} />}
        {countB > 0 && <View style={[styles.bar, styles.barB, { flexGrow: countB }]} />}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: spacing.xs, paddingTop: spacing.xl },
  sides: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  count: { flexGrow: 1, flexBasis: 0 },
  bar: { height: 7, borderRadius: radii.pill },
  barA: { backgroundColor: colors.primary },
  barB: { backgroundColor: colors.info },
}));

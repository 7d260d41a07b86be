import {
  formatSideName,
  type GameLogResponse,
  getMatchSide,
  type MatchResponse,
  type RallyLogResponse,
  type Side,
} from '@featherline/shared';
import { useState } from 'react';
import { View } from 'react-native';

import { Card, Row, Section, SegmentedControl, Tag } from '@/components/ui';
import { createStyles } from '@/constants/theme';

const CHART_HEIGHT = 96;

// Keeps the first rallies of a game from filling the chart's height.
const MIN_SCALE_POINTS = 4;

/** Side A's lead after each rally; negative while B leads. */
function computeLeads({ startScore, rallyWinners }: GameLogResponse): number[] {
  let lead = startScore.a - startScore.b;
  return rallyWinners.map((winner) => (lead += winner === 'A' ? 1 : -1));
}

/** Renders nothing for a match that was not scored rally by rally. */
export function LeadChart({ match, rallyLog }: { match: MatchResponse; rallyLog: RallyLogResponse }) {
  const styles = useStyles();
  const [gameIndex, setGameIndex] = useState<number>();

  const games = rallyLog.games
    .map((game, index) => ({ value: index, label: `Game ${index + 1}`, leads: computeLeads(game) }))
    .filter(({ leads }) => leads.length > 0);
  const game = games.find(({ value }) => value === gameIndex) ?? games.at(-1);
  if (!game) return null;

  const getName = (side: Side) => formatSideName(getMatchSide(match, side));
  const maxLeadA = Math.max(0, ...game.leads);
  const maxLeadB = Math.abs(Math.min(0, ...game.leads));
  const pointHeight = CHART_HEIGHT / 2 / Math.max(maxLeadA, maxLeadB, MIN_SCALE_POINTS);

  return (
    <Section title="Lead, rally by rally">
      <Card style={styles.card}>
        <Row>
          <Tag tone="primary" label={getName('A')} />
        </Row>
        <View
          accessible
          role="img"
          aria-label={`${game.label}. Biggest lead: ${getName('A')} ${maxLeadA}, ${getName('B')} ${maxLeadB}`}
          style={styles.chart}
        >
          <View style={styles.baseline} />
          {game.leads.map((lead, rallyIndex) => (
            <View key={rallyIndex} style={styles.column}>
              <View
                style={[styles.bar, lead > 0 ? styles.barA : styles.barB, { height: Math.abs(lead) * pointHeight }]}
              />
            </View>
          ))}
        </View>
        <Row>
          <Tag tone="info" label={getName('B')} />
        </Row>
        {games.length > 1 && <SegmentedControl options={games} value={game.value} onChange={setGameIndex} />}
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 8 },
  chart: { flexDirection: 'row', height: CHART_HEIGHT },
  baseline: { position: 'absolute', top: '50%', width: '100%', height: 1, backgroundColor: colors.border },
  column: { flex: 1, maxWidth: 18 },
  bar: { position: 'absolute', width: '72%', borderRadius: 2 },
  barA: { bottom: '50%', backgroundColor: colors.primary },
  barB: { top: '50%', backgroundColor: colors.info },
}));

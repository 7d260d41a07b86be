import {
  type DrawResponse,
  formatDifference,
  formatStandingNote,
  getEntrySide,
  joinDetails,
  type StandingResponse,
} from '@featherline/shared';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SideAvatars } from '@/components/matches/SideAvatars';
import { SideName } from '@/components/matches/SideName';
import { Column, RowContainer, RowGroup, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useOwnPlayerId } from '@/queries/account';

const MIN_TABLE_WIDTH = 340;

interface TableColumn {
  heading: string;
  description: string;
  width: number;
  formatValue: (standing: StandingResponse) => string;
}

const RECORD_COLUMN: TableColumn = {
  heading: 'W–L',
  description: 'Won and lost',
  width: 34,
  formatValue: ({ won, lost }) => `${won}–${lost}`,
};
const RUBBERS_COLUMN: TableColumn = {
  heading: 'Rubbers',
  description: 'Rubber difference',
  width: 52,
  formatValue: ({ rubbersWon, rubbersLost }) => formatDifference(rubbersWon, rubbersLost),
};
const GAMES_COLUMN: TableColumn = {
  heading: 'Games',
  description: 'Game difference',
  width: 44,
  formatValue: ({ gamesWon, gamesLost }) => formatDifference(gamesWon, gamesLost),
};
const POINTS_COLUMN: TableColumn = {
  heading: 'Points',
  description: 'Point difference',
  width: 42,
  formatValue: ({ pointsWon, pointsLost }) => formatDifference(pointsWon, pointsLost),
};

export function GroupTable({ draw }: { draw: DrawResponse }) {
  const { fontScale } = useWindowDimensions();
  const hasTeams = draw.matches.some((match) => match.discipline === 'team');
  const baseColumns = hasTeams
    ? [RECORD_COLUMN, RUBBERS_COLUMN, GAMES_COLUMN]
    : [RECORD_COLUMN, GAMES_COLUMN, POINTS_COLUMN];
  const columns = baseColumns.map((column) => ({ ...column, width: column.width * fontScale }));

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.scrollContent}>
      <View style={[styles.scrollContent, { width: MIN_TABLE_WIDTH * fontScale }]}>
        <RowGroup>
          <RowContainer aria-hidden style={[styles.row, styles.headingRow]}>
            <Column fill>
              <Text variant="label">{draw.name}</Text>
            </Column>
            {columns.map(({ heading, width }) => (
              <Text
                key={heading}
                variant="caption"
                color="textMuted"
                align="right"
                isNumeric
                style={{ minWidth: width }}
              >
                {heading}
              </Text>
            ))}
          </RowContainer>
          {draw.standings.map((standing) => (
            <StandingRow key={standing.entryId} standing={standing} columns={columns} />
          ))}
        </RowGroup>
      </View>
    </ScrollView>
  );
}

function StandingRow({ standing, columns }: { standing: StandingResponse; columns: TableColumn[] }) {
  const ownPlayerId = useOwnPlayerId();
  const side = getEntrySide(standing);
  const note = joinDetails(standing.isQualified && 'Qualified', formatStandingNote(standing));

  return (
    <RowContainer isHighlighted={standing.players.some(({ id }) => id === ownPlayerId)} style={styles.row}>
      <Text variant="label" color={standing.isQualified ? 'primary' : 'textMuted'} isNumeric>
        {standing.rank}
      </Text>
      <SideAvatars side={side} />
      <Column fill>
        <SideName side={side} isWinner={standing.isQualified} isLoser={standing.isExcluded} hasPlayerLinks />
        {note !== '' && (
          <Text variant="tag" weight="500" color="textMuted">
            {note}
          </Text>
        )}
      </Column>
      {columns.map(({ heading, description, width, formatValue }) => (
        <Text
          key={heading}
          aria-label={`${description} ${formatValue(standing)}`}
          variant="label"
          align="right"
          isNumeric
          style={{ minWidth: width }}
        >
          {formatValue(standing)}
        </Text>
      ))}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  headingRow: { minHeight: 0, paddingVertical: spacing.sm },
});

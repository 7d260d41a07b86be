import type { BracketCell, BracketRound } from '@featherline/shared';
import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, spacing } from '@/constants/theme';

import { BracketCard } from './BracketCard';

const CARD_WIDTH = 272;
const MIN_CARD_HEIGHT = 72;
const CONNECTOR_WIDTH = 14;
const LINE_WIDTH = 1.5;

interface BracketProps {
  rounds: BracketRound[];
  championEntryId: string | null | undefined;
  scrollOffset: number;
}

/** Rounds as columns that scroll sideways. Only the cards within about a screen of the viewport are mounted. */
export function Bracket({ rounds, championEntryId, scrollOffset }: BracketProps) {
  const styles = useStyles();
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  // Rows take the height of the tallest card, so long names and large text never overlap.
  const [cardHeight, setCardHeight] = useState(MIN_CARD_HEIGHT);
  const measureCard = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setCardHeight((height) => Math.max(height, Math.ceil(layout.height)));
  }, []);

  const rowHeight = cardHeight + spacing.md;
  // A card is never wider than the window, so that its names and scores are visible together.
  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), windowWidth - 2 * spacing.lg - CONNECTOR_WIDTH);

  function renderCell(cell: BracketCell, columnIndex: number) {
    const height = rowHeight * 2 ** columnIndex;
    const top = (cell.position - 1) * height;
    if (top + height < scrollOffset - windowHeight || top > scrollOffset + 1.5 * windowHeight) return null;

    const isChampionPath = includesEntry(cell, championEntryId);
    const lineStyle = [styles.line, isChampionPath && styles.championLine];
    return (
      <View key={cell.position} style={[styles.cell, { top, height }]}>
        {columnIndex > 0 && <View style={[lineStyle, styles.incomingLine]} />}
        {columnIndex < rounds.length - 1 && (
          <View style={[lineStyle, cell.position % 2 === 1 ? styles.downwardLine : styles.upwardLine]} />
        )}
        <BracketCard match={cell.match} slot={cell.slot} isChampionPath={isChampionPath} onLayout={measureCard} />
      </View>
    );
  }

  return (
    <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.columns}>
      {rounds.map(({ roundNumber, cells }, columnIndex) => (
        <View key={roundNumber} style={{ width: cardWidth, height: cells.length * rowHeight * 2 ** columnIndex }}>
          {cells.map((cell) => renderCell(cell, columnIndex))}
        </View>
      ))}
    </ScrollView>
  );
}

function includesEntry({ match, slot }: BracketCell, entryId: string | null | undefined): boolean {
  return Boolean(entryId) && [match?.entryAId, match?.entryBId, slot?.entryId].includes(entryId);
}

const useStyles = createStyles((colors) => ({
  scroller: { marginHorizontal: -spacing.lg },
  columns: { gap: 2 * CONNECTOR_WIDTH, paddingHorizontal: spacing.lg },
  cell: { position: 'absolute', left: 0, right: 0, justifyContent: 'center' },
  line: { position: 'absolute', width: CONNECTOR_WIDTH, borderColor: colors.border },
  championLine: { borderColor: colors.primary },
  incomingLine: { left: -CONNECTOR_WIDTH, top: '50%', marginTop: -LINE_WIDTH / 2, borderTopWidth: LINE_WIDTH },
  downwardLine: {
    right: -CONNECTOR_WIDTH,
    top: '50%',
    bottom: 0,
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
  },
  upwardLine: {
    right: -CONNECTOR_WIDTH,
    top: 0,
    bottom: '50%',
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
  },
}));

import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, MAX_CONTENT_WIDTH, radii, spacing, useColors } from '@/constants/theme';
import type { ListSection } from '@/utils/sections';

import { RetryButton } from './Retry';
import { Section } from './Section';
import { Text } from './Text';
import { useScrollProps } from './useScrollProps';

/** A query's result. An infinite query also loads its next page at the end of the list. */
interface ListQuery {
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface CardListProps<Item> {
  query: ListQuery;
  sections: ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  emptyState?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Gives each item its own card. By default a section's items share one. */
  hasSeparateCards?: boolean;
}

type Cell<Item> =
  | { type: 'title'; key: string; title: string; action: ListSection<Item>['action'] }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** The scrolling body of a screen that is a long list. Only the rows near the viewport are mounted. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>) {
  const { query, renderItem, header } = props;
  const styles = useStyles();

  function renderCell({ item: cell }: { item: Cell<Item> }) {
    if (cell.type === 'title') {
      return (
        <View style={[styles.centered, styles.title]}>
          <Section title={cell.title} action={cell.action} />
        </View>
      );
    }
    return (
      <View style={[styles.centered, styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {renderItem(cell.item)}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage?.();
  }

  return (
    <FlashList
      {...useScrollProps(query.refetch)}
      data={props.sections.flatMap((section) => buildCells(section, props.hasSeparateCards))}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      keyboardDismissMode="on-drag"
      // The default would scroll past rows that a new filter or a live update adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListHeaderComponent={header ? <View style={[styles.centered, styles.header]}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.centered}>{props.emptyState}</View>}
      ListFooterComponent={
        <View style={styles.centered}>
          <NextPageStatus query={query} />
          {props.footer}
        </View>
      }
    />
  );
}

function buildCells<Item extends { id: string }>(
  { title, action, items }: ListSection<Item>,
  isSeparate = false,
): Cell<Item>[] {
  const itemCells = items.map<Cell<Item>>((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: isSeparate || index === 0,
    isLast: isSeparate || index === items.length - 1,
  }));
  return title && items.length > 0 ? [{ type: 'title', key: title, title, action }, ...itemCells] : itemCells;
}

function NextPageStatus({ query }: { query: ListQuery }) {
  const styles = useStyles();
  const colors = useColors();
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
  if (!query.isFetchNextPageError) return null;

  return (
    <View style={styles.pageError}>
      <Text color="textMuted">Couldn’t load more</Text>
      <RetryButton onPress={() => query.fetchNextPage?.()} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  pageError: { alignItems: 'center', gap: spacing.sm },
}));

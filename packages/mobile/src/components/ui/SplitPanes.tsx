import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { DetailPaneContext } from './screenContext';

const LIST_WINDOW_FRACTION = 0.42;
const MAX_LIST_WIDTH = 372;

interface SplitPanesProps {
  list: ReactNode;
  detail: ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: EmptyStateProps;
}

/** A list beside its detail on a tablet, and the list alone on a phone; see `useDetailSelection`. */
export function SplitPanes({ list, detail, placeholder }: SplitPanesProps) {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const listWidth = Math.min(Math.round(useWindowDimensions().width * LIST_WINDOW_FRACTION), MAX_LIST_WIDTH);

  return (
    <View style={styles.panes}>
      <View style={isTablet ? [styles.listPane, { width: listWidth }] : styles.pane}>{list}</View>
      {isTablet && (
        <View style={styles.pane}>
          <DetailPaneContext value>{detail || <EmptyState {...placeholder} />}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { borderRightWidth: 1, borderColor: colors.border },
  pane: { flex: 1, justifyContent: 'center' },
}));

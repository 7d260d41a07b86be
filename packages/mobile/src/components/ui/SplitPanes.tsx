import { breakpoints } from '@featherline/shared';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { DetailPaneContext } from './screenContext';

const NARROW_LIST_WIDTH = 320;
const WIDE_LIST_WIDTH = 372;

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
  const listWidth = useWindowDimensions().width >= breakpoints.fullSidebar ? WIDE_LIST_WIDTH : NARROW_LIST_WIDTH;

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

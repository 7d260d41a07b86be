import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '@/constants/theme';

const CELL_PADDING = 3;

/** Gives each child a rounded tile: square, or landscape when there is one column. */
export function PhotoGrid({ columnCount = 3, children }: { columnCount?: number; children: ReactNode }) {
  const styles = useStyles();
  // Rounded down, because three exact thirds can exceed the row and wrap.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;

  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width: `${widthPercent}%`, padding: CELL_PADDING }}>
            <View style={[styles.tile, { aspectRatio: columnCount === 1 ? 3 / 2 : 1 }]}>{child}</View>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  tile: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.surfaceMuted },
}));

import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useIsTablet } from './useIsTablet';

/** For a tab's list: a phone opens an item at `<detailPath>/<id>`, and a tablet shows it in the detail pane. */
export function useDetailSelection(detailPath: string) {
  const isTablet = useIsTablet();
  const { selected } = useLocalSearchParams<{ selected?: string }>();

  const openDetail = useCallback(
    (id: string) => (isTablet ? router.setParams({ selected: id }) : router.push(`${detailPath}/${id}`)),
    [detailPath, isTablet],
  );

  return { selectedId: isTablet ? selected : undefined, openDetail };
}

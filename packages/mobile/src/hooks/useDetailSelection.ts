import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useContext } from 'react';

import { DetailPaneContext } from '@/components/ui/screenContext';
import { navigateBack } from '@/utils/navigation';

import { useIsTablet } from './useIsTablet';

export interface DetailSelection {
  selectedId: string | undefined;
  onOpen: (id: string) => void;
}

/** For a tab's list: a phone opens an item at `<detailPath>/<id>`, and a tablet shows it in the detail pane. */
export function useDetailSelection(detailPath: string): DetailSelection {
  const isTablet = useIsTablet();
  const { selected } = useLocalSearchParams<{ selected?: string }>();

  const onOpen = useCallback(
    (id: string) => (isTablet ? router.setParams({ selected: id }) : router.push(`${detailPath}/${id}`)),
    [detailPath, isTablet],
  );

  return { selectedId: isTablet ? selected : undefined, onOpen };
}

/** For a detail screen: returns the function that leaves it, whether it fills the screen or the detail pane. */
export function useCloseDetail(): () => void {
  return useContext(DetailPaneContext) ? () => router.setParams({ selected: undefined }) : navigateBack;
}

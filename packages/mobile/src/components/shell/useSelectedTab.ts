import { usePathname } from 'expo-router';

import { type TabDefinition, TABS } from '@/constants/tabs';
import { useLastDefined } from '@/hooks/useLastDefined';

function findTab(path: string): TabDefinition | undefined {
  return TABS.find(({ href }) => href === path);
}

/** Returns the tab that the current screen was opened from or, after a deep link, the tab of its first path segment. */
export function useSelectedTab(): TabDefinition | undefined {
  const pathname = usePathname();
  return useLastDefined(findTab(pathname)) ?? findTab(`/${pathname.split('/')[1]}`) ?? findTab('/');
}

import { useMediaQuery } from '@mantine/hooks';

/** Whether the window is narrower than Mantine's `sm` breakpoint, where the sidebar becomes a menu. */
export function useIsPhone(): boolean {
  return useMediaQuery('(width < 48em)', false, { getInitialValueInEffect: false });
}

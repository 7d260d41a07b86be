import { breakpoints } from '@featherline/shared';
import { useWindowDimensions } from 'react-native';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= breakpoints.tablet;
}

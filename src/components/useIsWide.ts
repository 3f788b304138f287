import { useWindowDimensions } from 'react-native';

import { layout } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}

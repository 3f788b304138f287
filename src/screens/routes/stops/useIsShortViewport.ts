import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** True when a tall map and the current stop's buttons do not fit on the screen together. */
export function useIsShortViewport(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}

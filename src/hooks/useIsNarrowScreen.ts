import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** True where a line holds less text than on a 360 dp screen at the default font size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < NARROW_SCREEN_WIDTH;
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 360;
const VERY_NARROW_WIDTH = 290;

/** Compares the screen's width, divided by the system's text scale, with two breakpoints. */
export function useContentWidth(): { isNarrow: boolean; isVeryNarrow: boolean } {
  const scaledWidth = useSafeAreaFrame().width / useWindowDimensions().fontScale;
  return { isNarrow: scaledWidth < NARROW_WIDTH, isVeryNarrow: scaledWidth < VERY_NARROW_WIDTH };
}

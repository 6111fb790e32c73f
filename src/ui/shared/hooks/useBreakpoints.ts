import { useAppSize } from '@ui/shared/components/AppSizeProvider';

const COMPACT_WIDTH = 380;
const NARROW_WIDTH = 350;
const VERY_NARROW_WIDTH = 290;

type Breakpoints = { isCompact: boolean; isNarrow: boolean; isVeryNarrow: boolean };

/** Compares the screen's width, divided by the system's text scale, with the breakpoints. */
export function useBreakpoints(): Breakpoints {
  const { width, fontScale } = useAppSize();
  const scaledWidth = width / fontScale;
  return {
    isCompact: scaledWidth < COMPACT_WIDTH,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isVeryNarrow: scaledWidth < VERY_NARROW_WIDTH,
  };
}

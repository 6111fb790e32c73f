import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '@ui/shared/theme/metrics';

const PEAK_SCALE = 1.2;

type PopOnChangeProps = PropsWithChildren<{ value: string | number; repeatCount?: number }>;

/** Briefly enlarges its children when `value` changes. Reanimated skips this under reduced motion. */
export function PopOnChange({ value, repeatCount = 1, children }: PopOnChangeProps): ReactNode {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);

  useEffect(() => {
    if (value !== previousValue.current) {
      const timing = { duration: TRANSITION_MS };
      scale.set(
        withRepeat(
          withSequence(withTiming(PEAK_SCALE, timing), withTiming(1, timing)),
          repeatCount,
        ),
      );
    }
    previousValue.current = value;
  }, [repeatCount, scale, value]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

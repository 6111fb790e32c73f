import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { ChallengePage } from '@ui/features/challenge/screens/ChallengePage';
import { NowPage } from '@ui/features/matches/screens/NowPage';
import { ResultsPage } from '@ui/features/matches/screens/ResultsPage';
import { useAppSize } from '@ui/shared/components/AppSizeProvider';
import { ConnectionBanner } from '@ui/shared/components/ConnectionBanner';
import { TRANSITION_MS } from '@ui/shared/theme/metrics';

import { PAGE_NAMES, PagerTabs } from './PagerTabs';

const PAGE_ANIMATION = { type: 'timing', duration: TRANSITION_MS } as const;
const MIN_FLING_VELOCITY = 200;

export function HomePager(): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);
  // Without a height in its style, the carousel keeps its first one when a banner appears.
  const [height, setHeight] = useState<number>();
  const isFocused = useIsFocused();
  const { width } = useAppSize();

  const configureGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      // Vertical drags belong to the lists inside the pages.
      gesture.config.touchAction = 'pan-y';
      gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
      gesture.onEnd(({ velocityX }) => {
        'worklet';
        // The carousel would return a long drag that ends at rest to the page where it began.
        if (Math.abs(velocityX) < MIN_FLING_VELOCITY) {
          const nearestIndex = Math.round(progress.get());
          scrollOffset.set(withTiming(-nearestIndex * width, { duration: TRANSITION_MS }));
          scheduleOnRN(setPageIndex, nearestIndex);
        }
      });
    },
    [progress, scrollOffset, width],
  );

  function showPage(index: number): void {
    setPageIndex(index);
    carouselRef.current?.scrollTo({ index, animated: true });
  }

  return (
    <>
      <PagerTabs progress={progress} selectedIndex={pageIndex} onSelect={showPage} />
      <ConnectionBanner />
      <View style={styles.fill} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        <Carousel
          ref={carouselRef}
          data={PAGE_NAMES}
          loop={false}
          overscrollEnabled={false}
          itemSize={width}
          animation={PAGE_ANIMATION}
          progress={progress}
          scrollOffsetValue={scrollOffset}
          onConfigurePanGesture={configureGesture}
          onSnapToItem={setPageIndex}
          style={[StyleSheet.absoluteFill, { width, height }]}
          renderItem={({ item: pageName, index }) => (
            <View style={styles.fill}>
              {pageName === 'now' && <NowPage />}
              {pageName === 'results' && <ResultsPage />}
              {pageName === 'challenge' && (
                <ChallengePage isVisible={isFocused && index === pageIndex} />
              )}
            </View>
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

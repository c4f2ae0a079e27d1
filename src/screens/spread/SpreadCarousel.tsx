import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  FadeIn,
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPREAD_POSITION_LABELS } from '../../domain/labels';
import { getSpreadCard, SPREAD_POSITIONS } from '../../domain/spread';
import { GAP, SCREEN_PADDING } from '../../theme/layout';
import type { SpreadPosition, SpreadRecord } from '../../types/journal';
import { SpreadPage } from './SpreadPage';

interface SpreadCarouselProps {
  spread: SpreadRecord;
}

/** The part of the window that shows the start of the next page. */
const NEXT_PAGE_WIDTH = 2 * SCREEN_PADDING;

export function SpreadCarousel({ spread }: SpreadCarouselProps): ReactElement {
  const pageWidth = useWindowDimensions().width - NEXT_PAGE_WIDTH;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollPosition = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(event => {
    scrollPosition.set(event.contentOffset.x / pageWidth);
  });
  useAnimatedReaction(
    () => Math.round(scrollPosition.get()),
    (nearestIndex, previousIndex) => {
      if (previousIndex !== null && nearestIndex !== previousIndex) {
        scheduleOnRN(setPageIndex, nearestIndex);
      }
    },
  );

  function scrollToPosition(position: SpreadPosition): void {
    scrollViewRef.current?.scrollTo({
      x: SPREAD_POSITIONS.indexOf(position) * pageWidth,
      animated: !isMotionReduced,
    });
  }

  return (
    <Animated.View entering={FadeIn.reduceMotion(ReduceMotion.Never)} style={styles.carousel}>
      <SegmentedControl
        accessibleName="Part of the day"
        options={SPREAD_POSITIONS}
        labels={SPREAD_POSITION_LABELS}
        selectedOption={SPREAD_POSITIONS[pageIndex]}
        onSelect={scrollToPosition}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={styles.scrollView}
        contentContainerStyle={styles.pages}
      >
        {SPREAD_POSITIONS.map((position, index) => (
          <SpreadPage
            key={position}
            card={getSpreadCard(spread, position)}
            label={SPREAD_POSITION_LABELS[position]}
            index={index}
            width={pageWidth}
            scrollPosition={scrollPosition}
          />
        ))}
      </Animated.ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  carousel: { gap: GAP },
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  pages: { paddingRight: SCREEN_PADDING },
});

import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PhotoQuery } from '../../sync/photos/photoLoader';
import { useTheme } from '../../theme';
import { FullPhoto } from './FullPhoto';
import { useZoomGesture } from './useZoomGesture';
import type { Size } from './zoomGeometry';

const SWIPE_ACTIVATION_DISTANCE = 12;
/** A swipe turns the page when it would cover this fraction of the width. */
const PAGE_TURN_FRACTION = 0.3;
const VELOCITY_PROJECTION_S = 0.15;

export interface PhotoPage {
  id: string;
  query: PhotoQuery;
  label: string;
  /** The photo's pixel size, when known. It limits panning. */
  size?: Size;
  errorMessage?: string;
}

interface PhotoPagerProps {
  pages: readonly PhotoPage[];
  index: number;
  onIndexChange?: (index: number) => void;
}

/** Swipes between photos and zooms the current one. Only it and its neighbors are mounted. */
export function PhotoPager({
  pages,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { durationsMs, isMotionReduced } = useTheme();
  const [frame, setFrame] = useState<Size>(useWindowDimensions());
  const [position] = useState(() => new Animated.Value(index));
  const currentPage = pages[index];
  const zoom = useZoomGesture(frame, currentPage?.size ?? frame);
  const { resetZoom } = zoom;

  const animateToIndex = useCallback((): void => {
    Animated.timing(position, {
      toValue: index,
      duration: isMotionReduced ? 0 : durationsMs.medium,
      useNativeDriver: true,
    }).start();
  }, [position, index, isMotionReduced, durationsMs]);

  useEffect(animateToIndex, [animateToIndex]);
  useEffect(resetZoom, [resetZoom, currentPage?.id]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .withTestId('photo-swipe')
    .enabled(!zoom.isZoomed && pages.length > 1)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) =>
      position.setValue(index - translationX / frame.width),
    )
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_S;
      const nextIndex = index - Math.sign(distance);
      const isPageTurn = Math.abs(distance) > frame.width * PAGE_TURN_FRACTION;
      if (isSuccessful && isPageTurn && pages[nextIndex]) {
        onIndexChange?.(nextIndex);
      } else {
        animateToIndex();
      }
    });

  function renderPage(page: PhotoPage, pageIndex: number): ReactElement | null {
    if (Math.abs(pageIndex - index) > 1) {
      return null;
    }
    const isCurrent = pageIndex === index;
    const translateX = position.interpolate({
      inputRange: [pageIndex, pageIndex + 1],
      outputRange: [0, -frame.width],
    });
    return (
      <Animated.View
        key={page.id}
        aria-hidden={!isCurrent}
        style={[
          StyleSheet.absoluteFill,
          styles.frame,
          { transform: [{ translateX }] },
        ]}
      >
        <Animated.View style={[styles.frame, zoom.style]}>
          <FullPhoto
            query={page.query}
            label={page.label}
            errorMessage={page.errorMessage}
          />
        </Animated.View>
      </Animated.View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, swipe)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        style={styles.frame}
      >
        {pages.map(renderPage)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

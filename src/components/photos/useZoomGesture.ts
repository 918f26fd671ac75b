import { useCallback, useRef, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useTheme } from '../../theme';
import {
  clampOffset,
  INITIAL_ZOOM,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ZoomGesture {
  /** Attach it to the frame, whose coordinates the zoom does not change. */
  gesture: ComposedGesture;
  /** For an Animated.View that fills the frame. */
  style: Animated.WithAnimatedValue<ViewStyle>;
  isZoomed: boolean;
  resetZoom: () => void;
}

/** Pinch, double tap, and pan while zoomed. */
export function useZoomGesture(frame: Size, photo: Size): ZoomGesture {
  const { durationsMs, isMotionReduced } = useTheme();
  const zoom = useRef(INITIAL_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    offset: new Animated.ValueXY(),
  }));

  const applyZoom = useCallback(
    (next: Zoom): void => {
      zoom.current = next;
      values.scale.setValue(next.scale);
      values.offset.setValue(next);
      setIsZoomed(next.scale > 1);
    },
    [values],
  );
  const resetZoom = useCallback(() => applyZoom(INITIAL_ZOOM), [applyZoom]);

  function animateZoom(next: Zoom): void {
    const config = {
      duration: isMotionReduced ? 0 : durationsMs.medium,
      useNativeDriver: true,
    };
    zoom.current = next;
    setIsZoomed(next.scale > 1);
    Animated.parallel([
      Animated.timing(values.scale, { ...config, toValue: next.scale }),
      Animated.timing(values.offset, { ...config, toValue: next }),
    ]).start();
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX: x, focalY: y }) => {
      const next = scaleAroundPoint(zoom.current, scaleChange, { x, y }, frame);
      applyZoom(clampOffset(next, frame, photo));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.current;
      const next = { scale, x: x + changeX, y: y + changeY };
      applyZoom(clampOffset(next, frame, photo));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(point => {
      const next =
        zoom.current.scale > 1
          ? INITIAL_ZOOM
          : scaleAroundPoint(INITIAL_ZOOM, DOUBLE_TAP_SCALE, point, frame);
      animateZoom(clampOffset(next, frame, photo));
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style: {
      transform: [
        ...values.offset.getTranslateTransform(),
        { scale: values.scale },
      ],
    },
    isZoomed,
    resetZoom,
  };
}

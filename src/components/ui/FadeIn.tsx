import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

/** Fades and lifts its children in on mount, unless motion is reduced. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  const { isMotionReduced, durationsMs, spacing } = useTheme();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationsMs.short,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationsMs, progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.md, 0],
  });
  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}

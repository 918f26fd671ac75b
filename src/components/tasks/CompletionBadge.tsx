import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { Icon } from '../ui';

/** Offsets are from the center of the badge. */
const STARS = [
  { x: -84, y: -40, size: 'lg', color: 'primary' },
  { x: 78, y: -54, size: 'md', color: 'success' },
  { x: 92, y: 22, size: 'lg', color: 'primary' },
  { x: -76, y: 46, size: 'sm', color: 'success' },
] as const;

/** A check mark that grows in, followed by the four-point stars of the app's mark. */
export function CompletionBadge(): ReactElement {
  const { isMotionReduced, durationsMs } = useTheme();
  const styles = useStyles();
  const [badgeScale] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  const [starScale] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );

  useEffect(() => {
    const animation = Animated.sequence(
      [badgeScale, starScale].map(scale =>
        Animated.timing(scale, {
          toValue: 1,
          duration: durationsMs.medium,
          easing: Easing.out(Easing.back(2)),
          useNativeDriver: true,
        }),
      ),
    );
    animation.start();
    return () => animation.stop();
  }, [badgeScale, durationsMs, starScale]);

  return (
    <View style={styles.frame}>
      <Animated.View
        style={[styles.halo, { transform: [{ scale: badgeScale }] }]}
      >
        <View style={styles.circle}>
          <Icon name="check-bold" size="xl" color="onPrimary" />
        </View>
      </Animated.View>
      {STARS.map(({ x, y, size, color }) => (
        <Animated.View
          key={x}
          style={[
            styles.star,
            {
              transform: [
                { scale: starScale },
                { translateX: x },
                { translateY: y },
              ],
            },
          ]}
        >
          <Icon name="star-four-points" size={size} color={color} />
        </Animated.View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ tones, spacing, sizes, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.lg,
  },
  halo: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: tones.success.tint,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    borderRadius: radii.pill,
    backgroundColor: tones.success.text,
  },
  star: { position: 'absolute' },
}));

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook, useTheme } from '../../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the Skeleton blocks inside it, and reads as one "Loading" element. */
export function SkeletonGroup({
  children,
  style,
}: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const { isMotionReduced, opacities } = useTheme();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const steps = [opacities.disabled, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacities, opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A placeholder block, by default one line of text high. */
export function Skeleton({
  width = '100%',
  height,
  style,
}: SkeletonProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  return (
    <View
      style={[styles.block, { width, height: height ?? spacing.lg }, style]}
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  group: { gap: spacing.md },
  block: { borderRadius: radii.sm, backgroundColor: colors.border },
}));

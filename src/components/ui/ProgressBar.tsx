import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  isOnPhoto?: boolean;
}

export function ProgressBar({
  fraction,
  label,
  isOnPhoto = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnPhoto && styles.photoTrack]}
    >
      <View
        style={[
          styles.fill,
          isOnPhoto && styles.photoFill,
          { width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  track: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  photoTrack: { backgroundColor: colors.photoTrack },
  photoFill: { backgroundColor: colors.onPhoto },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, useTheme, type Tone } from '../../theme';

interface CardProps extends ViewProps {
  /** Colors the left edge. */
  edgeTone?: Tone;
  /** When false, the children reach the border and have no gap between them. */
  isPadded?: boolean;
}

export function Card({
  edgeTone,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    >
      {children}
      {edgeTone && (
        <View
          style={[styles.edge, { backgroundColor: tones[edgeTone].edge }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, borderWidths }) => ({
    card: {
      overflow: 'hidden',
      backgroundColor: colors.card,
      borderRadius: radii.card,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
    },
    padded: { padding: spacing.lg, gap: spacing.md },
    edge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: borderWidths.edge,
    },
  }),
);

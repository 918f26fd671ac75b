import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, type Tone } from '../../theme';
import { AppText, Icon, Spinner, Touchable, type IconName } from '../ui';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isBusy?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  tone = 'primary',
  isBusy = false,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      aria-busy={isBusy}
      style={styles.tile}
    >
      <View style={styles.icon}>
        {isBusy ? <Spinner color={tone} /> : <Icon name={icon} color={tone} />}
      </View>
      <AppText variant="smallStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, sizes, iconSizes, borderWidths, isCompact }) => ({
    tile: {
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.card,
      ...(isCompact
        ? {
            flexDirection: 'row',
            gap: spacing.md,
            paddingHorizontal: spacing.lg,
          }
        : { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs }),
    },
    icon: {
      width: iconSizes.lg,
      height: iconSizes.lg,
      alignItems: 'center',
      justifyContent: 'center',
    },
    label: { textAlign: isCompact ? 'left' : 'center' },
  }),
);

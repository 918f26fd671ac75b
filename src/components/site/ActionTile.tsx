import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme, type Theme, type Tone } from '../../theme';
import { AppText, Icon, Spinner, Touchable, type IconName } from '../ui';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isBusy?: boolean;
}

/** Three tiles fit the narrowest phone side by side, unless its text is enlarged. */
export function areTilesStacked({ isCompact, fontScale }: Theme): boolean {
  return isCompact && fontScale > 1;
}

export function ActionTile({
  icon,
  label,
  onPress,
  tone = 'primary',
  isBusy = false,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const isStacked = areTilesStacked(useTheme());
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
      <AppText
        variant={isStacked ? 'smallStrong' : 'captionStrong'}
        color={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(theme => {
  const { colors, spacing, radii, sizes, iconSizes, borderWidths } = theme;
  const isStacked = areTilesStacked(theme);
  return {
    tile: {
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.card,
      ...(isStacked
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
    label: { textAlign: isStacked ? 'left' : 'center' },
  };
});

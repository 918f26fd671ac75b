import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.message}>
        <Icon name={icon} size="md" color={tone} />
        <AppText variant="small" color={tone} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="smallStrong" color={tone}>
            {action.label}
          </AppText>
          <Icon name="chevron-right" size="sm" color={tone} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii, sizes }) => ({
  banner: { borderRadius: radii.control },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.md,
  },
}));

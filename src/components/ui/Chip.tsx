import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Chip({ label, icon, tone }: ChipProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size="sm" color={tone} />
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
}));

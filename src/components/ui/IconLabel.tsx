import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, type TextVariant } from '../../theme';
import { AppText } from './AppText';
import type { ForegroundColor } from './foregroundColor';
import type { IconName } from './Icon';
import { LeadingIcon } from './LeadingIcon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: ForegroundColor;
}

/** A small icon with a line of text, such as a city or an upload count. */
export function IconLabel({
  icon,
  label,
  variant = 'small',
  color = 'textMuted',
}: IconLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <LeadingIcon textVariant={variant} name={icon} size="sm" color={color} />
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
}));

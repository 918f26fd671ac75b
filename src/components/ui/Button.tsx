import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import type { ForegroundColor } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  tonal: 'primary',
  text: 'primary',
  danger: 'error',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { isExtraCompact } = useTheme();
  const styles = useStyles();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.base,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <Spinner color={color} />}
      {!isBusy && !isExtraCompact && icon && (
        <Icon name={icon} size="md" color={color} />
      )}
      <AppText variant="bodyStrong" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, sizes }) => ({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    primary: { minHeight: sizes.button, backgroundColor: colors.primary },
    tonal: { backgroundColor: tones.primary.tint },
    danger: { backgroundColor: tones.error.tint },
    text: { paddingHorizontal: spacing.sm },
    disabled: { backgroundColor: colors.surface },
  }),
);

import type { ReactElement } from 'react';
import { createStyleHook } from '../../theme';
import type { ForegroundColor } from './foregroundColor';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ForegroundColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(
  ({ colors, sizes, radii, borderWidths, opacities }) => ({
    base: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: {},
    outlined: {
      backgroundColor: colors.card,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
    },
    filled: { backgroundColor: colors.surface },
    disabled: { opacity: opacities.disabled },
  }),
);

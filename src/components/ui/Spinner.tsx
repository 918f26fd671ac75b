import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';

interface SpinnerProps {
  color?: ForegroundColor;
  size?: 'small' | 'large';
  /** Without a label the spinner is hidden from screen readers. */
  label?: string;
}

export function Spinner({
  color = 'primary',
  size = 'small',
  label,
}: SpinnerProps): ReactElement {
  const theme = useTheme();
  return (
    <ActivityIndicator
      // The native ActivityIndicator ignores aria-* props.
      accessible={label !== undefined}
      accessibilityLabel={label}
      aria-label={label}
      aria-hidden={label === undefined}
      size={size}
      color={getForegroundColor(theme, color)}
    />
  );
}

import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme, type IconSize } from '../../theme';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ForegroundColor;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({
  name,
  size = 'lg',
  color = 'textSecondary',
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={theme.iconSizes[size]}
      color={getForegroundColor(theme, color)}
    />
  );
}

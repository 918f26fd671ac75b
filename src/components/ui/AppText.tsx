import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  createStyleHook,
  MAX_FONT_SCALES,
  useTheme,
  type TextVariant,
} from '../../theme';
import { getForegroundColor, type ForegroundColor } from './foregroundColor';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: getForegroundColor(theme, color) },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook(theme => ({
  ...theme.typography,
  // Text in a row wraps instead of overflowing it.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
}));

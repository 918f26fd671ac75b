export type { Tone } from './colors';
export { createStyleHook } from './createStyleHook';
export {
  MAX_FONT_SCALES,
  type IconSize,
  type TextVariant,
  type Theme,
} from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';

export type { Tone } from './colors';
export { createStyleHook } from './createStyleHook';
export type { IconSize, TextVariant, Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';

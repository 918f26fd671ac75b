import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook whose style sheet is built once per theme, for all component instances. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = StyleSheet.create<Styles>(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}

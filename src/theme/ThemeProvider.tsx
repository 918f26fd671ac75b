import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
import { createTheme, type Theme } from './theme';

const ThemeContext = createContext<Theme | null>(null);

function useReducedMotionSetting(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) {
        setIsMotionReduced(true);
      }
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

interface ThemeProviderProps {
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  textScale = 1,
  children,
}: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotionSetting();
  const { width: windowWidth, fontScale: systemFontScale } =
    useWindowDimensions();
  const theme = useMemo(
    () =>
      createTheme({
        isDark,
        isMotionReduced,
        textScale,
        systemFontScale,
        windowWidth,
      }),
    [isDark, isMotionReduced, textScale, systemFontScale, windowWidth],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) {
    throw new Error('useTheme was called outside ThemeProvider');
  }
  return theme;
}

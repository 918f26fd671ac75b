import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneColors,
} from './colors';

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
const radii = { sm: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;
const borderWidths = { thin: 1, thick: 2, edge: 4 } as const;
const iconSizes = { sm: 16, md: 20, lg: 24, xl: 44 } as const;
const opacities = {
  pressed: 0.7,
  disabled: 0.5,
  /** The OS withholds touches and screen reader focus from a fully transparent control. */
  invisibleControl: 0.02,
} as const;
const durationsMs = { short: 150, medium: 250 } as const;
const sizes = {
  touchTarget: 48,
  button: 52,
  row: 56,
  iconCircle: 96,
  dialogWidth: 400,
} as const;

const TEXT_STYLES = {
  code: { fontSize: 44, lineHeight: 54, fontWeight: '700' },
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

/** Below this window width, divided by the font scale, two labels do not fit side by side. */
const COMPACT_WIDTH = 340;
/** Below this one, a long word needs the whole width. */
const EXTRA_COMPACT_WIDTH = 240;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large text grows less than body text, so that a long word still fits on one line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  code: 1.2,
  display: 1.2,
  title: 1.5,
};

export type IconSize = keyof typeof iconSizes;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: '400' | '600' | '700';
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  typography: Record<TextVariant, TextVariantStyle>;
  spacing: typeof spacing;
  radii: typeof radii;
  borderWidths: typeof borderWidths;
  iconSizes: typeof iconSizes;
  sizes: typeof sizes;
  opacities: typeof opacities;
  durationsMs: typeof durationsMs;
  /** The effective text scale: the OS font scale times `textScale`. */
  fontScale: number;
  /** True in a narrow window or with large text; stack what is otherwise side by side. */
  isCompact: boolean;
  /** True for large text in a narrow window; leave out or shrink decorative icons. */
  isExtraCompact: boolean;
  isMotionReduced: boolean;
}

export interface ThemeOptions {
  isDark: boolean;
  isMotionReduced: boolean;
  /** Multiplies the font sizes. The OS applies `systemFontScale` on top. */
  textScale: number;
  systemFontScale: number;
  windowWidth: number;
}

function scaleTypography(textScale: number): Theme['typography'] {
  const entries = Object.entries(TEXT_STYLES).map(([variant, style]) => {
    const maxScale = MAX_FONT_SCALES[variant as TextVariant] ?? Infinity;
    const scale = Math.min(textScale, maxScale);
    const fontSize = style.fontSize * scale;
    return [
      variant,
      { ...style, fontSize, lineHeight: style.lineHeight * scale },
    ];
  });
  return Object.fromEntries(entries) as Theme['typography'];
}

export function createTheme(options: ThemeOptions): Theme {
  const fontScale = options.textScale * options.systemFontScale;
  return {
    isDark: options.isDark,
    colors: options.isDark ? darkColors : lightColors,
    tones: options.isDark ? darkTones : lightTones,
    typography: scaleTypography(options.textScale),
    spacing,
    radii,
    borderWidths,
    iconSizes,
    sizes,
    opacities,
    durationsMs,
    fontScale,
    isCompact: options.windowWidth / fontScale < COMPACT_WIDTH,
    isExtraCompact: options.windowWidth / fontScale < EXTRA_COMPACT_WIDTH,
    isMotionReduced: options.isMotionReduced,
  };
}

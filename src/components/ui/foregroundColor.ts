import type { Theme, Tone } from '../../theme';

type NamedColor =
  | 'text'
  | 'textSecondary'
  | 'textMuted'
  | 'onPrimary'
  | 'onPhoto'
  | 'onToast'
  | 'toastAction';

export type ForegroundColor = NamedColor | Tone;

function isTone(theme: Theme, color: ForegroundColor): color is Tone {
  return color in theme.tones;
}

export function getForegroundColor(
  theme: Theme,
  color: ForegroundColor,
): string {
  return isTone(theme, color) ? theme.tones[color].text : theme.colors[color];
}

import { darkColors, darkTones, lightColors, lightTones } from './colors';

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('gives all %s text a contrast of at least 4.5', (_, colors, tones) => {
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.textMuted,
    ...Object.values(tones).map(tone => tone.text),
  ];
  const colorPairs = [
    [colors.onPrimary, colors.primary],
    [colors.onToast, colors.toast],
    [colors.toastAction, colors.toast],
    ...Object.values(tones).map(tone => [tone.text, tone.tint]),
    ...[colors.background, colors.card, colors.surface].flatMap(background =>
      textColors.map(text => [text, background]),
    ),
  ];

  expect(colorPairs.filter(pair => getContrastRatio(pair) < 4.5)).toEqual([]);
});

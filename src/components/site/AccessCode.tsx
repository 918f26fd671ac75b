import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { createStyleHook, useTheme, type TextVariant } from '../../theme';
import { AppText } from '../ui';

const LETTER_SPACING_EM = 0.12;
/** An upper bound for bold digits and most capitals in the system fonts. */
const CHARACTER_WIDTH_EM = 0.7;
const MAX_LINE_COUNT = 2;
const LARGE_VARIANTS: TextVariant[] = ['code', 'display'];

/** The largest variant that splits no word of `code`. Longer codes wrap at "title". */
function useCodeVariant(code: string): TextVariant {
  const { typography, spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  // The sheet and the box each have padding on both sides.
  const availableWidth = width - 2 * (spacing.lg + spacing.md);
  const lineLength = Math.max(
    code.length / MAX_LINE_COUNT,
    ...code.split(/\s+/).map(word => word.length),
  );
  const lineWidthEm = lineLength * (CHARACTER_WIDTH_EM + LETTER_SPACING_EM);
  return (
    LARGE_VARIANTS.find(
      variant =>
        lineWidthEm * typography[variant].fontSize * fontScale <=
        availableWidth,
    ) ?? 'title'
  );
}

/** Not selectable, so that the code cannot reach the clipboard. */
export function AccessCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('site');
  const { typography } = useTheme();
  const styles = useStyles();
  const variant = useCodeVariant(code);
  const letterSpacing = typography[variant].fontSize * LETTER_SPACING_EM;
  // The spaces make a screen reader spell the code instead of reading a number.
  const spokenCode = [...code].join(' ');

  // Only the label: the code is spoken when the worker selects it.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('access.code'));
  }, [t]);

  return (
    <View
      accessible
      role="group"
      aria-label={`${t('access.code')}: ${spokenCode}`}
      style={styles.box}
    >
      <AppText variant="smallStrong" color="primary" isCentered>
        {t('access.code')}
      </AppText>
      <AppText
        variant={variant}
        isCentered
        selectable={false}
        style={{ letterSpacing }}
      >
        {code}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ tones, spacing, radii }) => ({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: tones.primary.tint,
  },
}));

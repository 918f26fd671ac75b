import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/ui';
import { createStyleHook, useTheme } from '../../theme';
import { CODE_LENGTH, parseCodeInput } from './signInRules';

interface CodeInputProps {
  label: string;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over a box per digit, so that autofill, paste and screen readers see one field. */
export function CodeInput({
  label,
  code,
  isInvalid,
  onChange,
}: CodeInputProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === activeIndex && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* `maxLength` would cut off a code that is pasted with spaces. */}
      <TextInput
        aria-label={label}
        value={code}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onChangeText={text => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook(theme => {
  const { colors, spacing, borderWidths } = theme;
  return {
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: theme.sizes.row + spacing.xs,
      borderRadius: theme.radii.control,
      borderWidth: borderWidths.thin,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
    active: { borderWidth: borderWidths.thick, borderColor: colors.primary },
    invalid: { borderColor: theme.tones.error.text },
    input: {
      opacity: theme.opacities.invisibleControl,
      color: 'transparent',
      // With tiny text, a tap on any box puts the caret after the last digit.
      fontSize: 1,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
});

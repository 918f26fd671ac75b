import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** For a field under a SectionHeading of the same text. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark, isExtraCompact } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="smallStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && !isExtraCompact && (
          <Icon name={icon} size="md" color="textMuted" />
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyleHook(theme => {
  const { colors, tones, spacing, sizes, borderWidths } = theme;
  const createRing = (color: string): object => ({
    borderColor: color,
    boxShadow: `0 0 0 ${borderWidths.thin}px ${color}`,
  });
  return {
    field: { gap: spacing.sm },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.card,
      borderRadius: theme.radii.control,
      borderWidth: borderWidths.thin,
      borderColor: colors.controlBorder,
    },
    focused: createRing(colors.primary),
    invalid: createRing(tones.error.text),
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontSize: theme.typography.body.fontSize,
      color: colors.text,
      // The frame shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: sizes.button * 2, textAlignVertical: 'top' },
  };
});

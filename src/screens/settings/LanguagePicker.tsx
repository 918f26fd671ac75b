import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, ModalSheet } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { usePreferences } from '../../hooks/usePreferences';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n';
import { createStyleHook, useTheme } from '../../theme';

interface LanguagePickerProps {
  /** Draws the control. It gets no `openPicker` where the OS's own control lies over it. */
  renderTrigger: (
    languageName: string,
    openPicker?: () => void,
  ) => ReactElement;
}

interface PlatformPickerProps extends LanguagePickerProps {
  language: Language;
  onSelect: (language: Language) => void;
}

function usePickerItems(): ReactElement[] {
  const { colors } = useTheme();
  return LANGUAGES.map(language => (
    <Picker.Item
      key={language}
      value={language}
      label={LANGUAGE_NAMES[language]}
      color={colors.text}
    />
  ));
}

/** iOS draws the picker as a wheel, which belongs in a sheet. */
function WheelPicker({
  language,
  onSelect,
  renderTrigger,
}: PlatformPickerProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const items = usePickerItems();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderTrigger(LANGUAGE_NAMES[language], () => setIsOpen(true))}
      <ModalSheet
        isVisible={isOpen}
        title={t('language')}
        onClose={() => setIsOpen(false)}
      >
        <Picker
          accessibilityLabel={t('language')}
          selectedValue={language}
          onValueChange={onSelect}
          itemStyle={styles.wheelItem}
        >
          {items}
        </Picker>
        <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
      </ModalSheet>
    </>
  );
}

/** Android's picker opens its own dialog, but its closed state cannot be styled, so it lies invisibly over the trigger. */
function DialogPicker({
  language,
  onSelect,
  renderTrigger,
}: PlatformPickerProps): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const items = usePickerItems();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={isFocused && styles.pressed}>
        {renderTrigger(LANGUAGE_NAMES[language])}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Picker
          accessibilityLabel={t('language')}
          aria-label={t('language')}
          prompt={t('language')}
          selectedValue={language}
          onValueChange={onSelect}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.closedPicker}
        >
          {items}
        </Picker>
      </View>
    </View>
  );
}

export function LanguagePicker(props: LanguagePickerProps): ReactElement {
  const language = useLanguage();
  const { updatePreferences } = usePreferences();
  const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  return (
    <PlatformPicker
      {...props}
      language={language}
      onSelect={selected => updatePreferences({ language: selected })}
    />
  );
}

const useStyles = createStyleHook(({ colors, opacities, typography }) => ({
  wheelItem: { fontSize: typography.title.fontSize },
  pressed: { opacity: opacities.pressed },
  overlay: { opacity: opacities.invisibleControl },
  closedPicker: {
    flex: 1,
    borderWidth: 0,
    color: 'transparent',
    backgroundColor: colors.card,
  },
}));

import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { DEFAULT_LANGUAGE, LOCALE_TAGS, type Language } from './languages';
import { translations } from './translations';

/** Returns an instance that is ready to translate. */
export function createI18n(language: Language): I18n {
  // Plural rules follow the resource's key, and plain "pt" has the Brazilian
  // rule ("0 foto"). So Portuguese is stored under, and resolves to, "pt-PT".
  const { pt, ...otherTranslations } = translations;
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { ...otherTranslations, [LOCALE_TAGS.pt]: pt },
    fallbackLng: {
      pt: [LOCALE_TAGS.pt, DEFAULT_LANGUAGE],
      default: [DEFAULT_LANGUAGE],
    },
    ns: Object.keys(translations.en),
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

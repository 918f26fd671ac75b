export { createI18n } from './createI18n';
export { createFormatter, type Formatter } from './format';
export {
  findBestLanguage,
  isLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from './languages';

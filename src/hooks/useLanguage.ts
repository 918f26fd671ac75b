import { useTranslation } from 'react-i18next';
import { findBestLanguage, type Language } from '../i18n';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return findBestLanguage([i18n.language]);
}

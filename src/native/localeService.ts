import { getLocales, uses24HourClock } from 'react-native-localize';
import type { LocaleService } from '../services/LocaleService';

export function createLocaleService(): LocaleService {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    uses24HourClock,
  };
}

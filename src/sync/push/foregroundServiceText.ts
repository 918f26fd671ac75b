import type { i18n as I18n } from 'i18next';
import type { PushRegistration } from '../../services/PushService';

/** The part of a PushRegistration that translates Android's ongoing notification. */
export function createServiceTextSource(
  i18n: I18n,
): Pick<PushRegistration, 'getForegroundServiceText' | 'onLanguageChange'> {
  const t = i18n.getFixedT(null, 'notifications');
  return {
    getForegroundServiceText: () => ({
      title: t('service.title'),
      body: t('service.body'),
      channelName: t('service.channelName'),
    }),
    onLanguageChange(handler) {
      i18n.on('languageChanged', handler);
      return () => i18n.off('languageChanged', handler);
    },
  };
}

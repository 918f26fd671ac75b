import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/hooks';
import { Banner } from '../ui';

/** Leads to the sync status. Renders nothing when `count` is 0. */
export function FailedItemsBanner({
  count,
}: {
  count: number;
}): ReactElement | null {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      tone="error"
      message={t('send.failed', { count })}
      action={{
        label: t('send.review'),
        onPress: () => navigation.navigate('SyncStatus'),
      }}
    />
  );
}

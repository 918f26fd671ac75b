import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NotificationSettingsRows } from '../../components/notifications/NotificationSettingsRows';
import { SiteSettingsRows } from '../../components/site/SiteSettingsRows';
import {
  AppText,
  ListGroup,
  ListRow,
  Screen,
  SectionHeading,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasUnqueuedWork } from '../../hooks/useHasUnqueuedWork';
import { useAppNavigation } from '../../navigation/hooks';
import { useTheme } from '../../theme';
import { LanguagePicker } from './LanguagePicker';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

function SyncRow({ unsentCount }: { unsentCount: number }): ReactElement {
  const { t } = useTranslation(['settings', 'sync']);
  const { formatTimestamp } = useFormatter();
  const navigation = useAppNavigation();
  const { cache, clock } = useSession();
  const syncedAt = useStore(cache, state => state.syncedAt);
  const hasUnqueuedWork = useHasUnqueuedWork();
  const openSyncStatus = (): void => navigation.navigate('SyncStatus');
  return unsentCount > 0 ? (
    <ListRow
      icon="cloud-upload-outline"
      iconColor="warning"
      label={t('unsent', { count: unsentCount })}
      onPress={openSyncStatus}
    />
  ) : (
    <ListRow
      icon={hasUnqueuedWork ? 'cloud-alert' : 'cloud-check-outline'}
      label={hasUnqueuedWork ? t('sync:title') : t('everythingSent')}
      value={syncedAt ? formatTimestamp(syncedAt, clock.getTime()) : undefined}
      onPress={openSyncStatus}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { isExtraCompact } = useTheme();
  const { worker, queue, services } = useSession();
  const unsentCount = useStore(queue, state => state.actions.length);
  return (
    <Screen title={t('common:settings')}>
      <ProfileCard worker={worker} />
      <SectionHeading title={t('preferences')} />
      <ListGroup>
        <LanguagePicker
          renderTrigger={(languageName, openPicker) => (
            <ListRow
              icon={isExtraCompact ? undefined : 'translate'}
              label={t('language')}
              value={languageName}
              hasChevron
              onPress={openPicker}
            />
          )}
        />
        <SiteSettingsRows />
      </ListGroup>
      <SectionHeading title={t('thisPhone')} />
      <ListGroup>
        <NotificationSettingsRows />
        <SyncRow unsentCount={unsentCount} />
      </ListGroup>
      <ListGroup>
        <SignOutRow unsentCount={unsentCount} />
      </ListGroup>
      <AppText variant="small" color="textMuted" isCentered>
        {t('version', { version: services.config.version })}
      </AppText>
    </Screen>
  );
}

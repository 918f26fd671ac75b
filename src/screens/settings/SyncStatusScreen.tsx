import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DraftList } from '../../components/sync/DraftList';
import { UnsentTaskCard } from '../../components/sync/UnsentTaskCard';
import { Banner, Button, Screen, StateMessage } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasUnqueuedWork } from '../../hooks/useHasUnqueuedWork';
import { useHasUnreadableWork } from '../../hooks/useHasUnreadableWork';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useQueueCommands } from '../../hooks/useQueueCommands';
import { useToast } from '../../hooks/useToast';
import { groupActionsByTask, isContent } from '../../sync/queue/pendingAction';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTimestamp } = useFormatter();
  const { showToast } = useToast();
  const { queue, cache, clock, connection, synchronize } = useSession();
  const actions = useStore(queue, state => state.actions);
  const syncedAt = useStore(cache, state => state.syncedAt);
  const { retryActions } = useQueueCommands();
  const isOffline = useIsOffline();
  const hasUnreadableWork = useHasUnreadableWork();
  const hasUnqueuedWork = useHasUnqueuedWork();
  const synchronization = useMutation({
    mutationFn: synchronize,
    networkMode: 'always',
    onSuccess() {
      if (connection.getState().isOffline) {
        showToast({ message: t('stillOffline'), icon: 'cloud-off-outline' });
      }
    },
  });
  const isEmpty = actions.length === 0;

  function retryAll(): void {
    const failures = actions
      .filter(isContent)
      .filter(({ failure }) => failure !== null);
    retryActions(failures.map(({ id }) => id));
    synchronization.mutate();
  }

  const footer = !isEmpty && (
    <Button
      icon="refresh"
      label={t('retryNow')}
      isBusy={synchronization.isPending}
      onPress={retryAll}
    />
  );

  return (
    <Screen title={t('title')} footer={footer}>
      {hasUnreadableWork && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('unreadableWork')}
        />
      )}
      {isOffline && !isEmpty && (
        <Banner icon="cloud-off-outline" message={t('offline')} />
      )}
      {[...groupActionsByTask(actions)].map(([taskId, taskActions]) => (
        <UnsentTaskCard key={taskId} taskId={taskId} actions={taskActions} />
      ))}
      <DraftList />
      {isEmpty && (
        <StateMessage
          icon="cloud-check-outline"
          tone={hasUnqueuedWork ? 'neutral' : 'success'}
          title={hasUnqueuedWork ? t('nothingElse') : t('everythingSent')}
          titleVariant="title"
          message={
            syncedAt === null
              ? undefined
              : t('lastSync', {
                  time: formatTimestamp(syncedAt, clock.getTime()),
                })
          }
          isFullHeight
        />
      )}
    </Screen>
  );
}

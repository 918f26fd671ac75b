import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DraftList } from '../../components/sync/DraftList';
import { UnsentTaskCard } from '../../components/sync/UnsentTaskCard';
import { Banner, Button, Screen, StateMessage } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useQueueCommands } from '../../hooks/useQueueCommands';
import { useToast } from '../../hooks/useToast';
import { groupActionsByTask, isContent } from '../../sync/queue/pendingAction';
import { QUEUE_FORMAT } from '../../sync/queue/pendingQueue';

function useHasUnreadableWork(): boolean {
  const { records, worker } = useSession();
  const { data } = useQuery({
    queryKey: ['quarantinedQueue'],
    queryFn: () =>
      records.getRecord(QUEUE_FORMAT, worker.id).readQuarantinedValues(),
    select: values => values.length > 0,
  });
  return data ?? false;
}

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
      {isEmpty && (
        <StateMessage
          icon="cloud-check-outline"
          tone={hasUnreadableWork ? 'neutral' : 'success'}
          title={hasUnreadableWork ? t('nothingElse') : t('everythingSent')}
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
      {[...groupActionsByTask(actions)].map(([taskId, taskActions]) => (
        <UnsentTaskCard key={taskId} taskId={taskId} actions={taskActions} />
      ))}
      <DraftList />
    </Screen>
  );
}

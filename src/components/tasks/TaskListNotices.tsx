import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../context/SessionContext';
import { getDayProgress, type TaskTab } from '../../domain/taskTabs';
import { useDayStart } from '../../hooks/useClock';
import { useIsOffline } from '../../hooks/useIsOffline';
import { isContent } from '../../sync/queue/pendingAction';
import { getBlockReason } from '../../sync/queue/actionOrder';
import { createStyleHook } from '../../theme';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { Banner } from '../ui';
import { FailedItemsBanner } from './FailedItemsBanner';
import { ProgressSummary } from './ProgressSummary';

/** Also counts the photos and reports of tasks that left the list. */
function useFailedCount(): number {
  const { cache, queue } = useSession();
  const actions = useStore(queue, state => state.actions);
  return useStore(
    cache,
    ({ tasksById }) =>
      actions.filter(isContent).filter(action => {
        const taskActions = actions.filter(
          ({ taskId }) => taskId === action.taskId,
        );
        return (
          getBlockReason(action, tasksById.get(action.taskId), taskActions) !==
          null
        );
      }).length,
  );
}

function DayProgress(): ReactElement | null {
  const dayStart = useDayStart();
  const progress = useStore(
    useSession().tasks,
    useShallow(state => getDayProgress(state.tasks, dayStart)),
  );
  return progress.total > 0 ? <ProgressSummary {...progress} /> : null;
}

/** What a loaded list shows above its rows. */
export function TaskListNotices({ tab }: { tab: TaskTab }): ReactElement {
  const { t } = useTranslation('tasks');
  const isOffline = useIsOffline();
  const failedCount = useFailedCount();
  const styles = useStyles();
  return (
    <View style={styles.notices}>
      {tab === 'today' && <DayProgress />}
      {isOffline && (
        <Banner icon="cloud-off-outline" message={t('list.offline')} />
      )}
      <FailedItemsBanner count={failedCount} />
      {tab === 'today' && <NotificationPrompt />}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  notices: { gap: spacing.md },
}));

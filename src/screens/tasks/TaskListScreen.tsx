import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  RefreshControl,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { EmptyTaskList } from '../../components/tasks/EmptyTaskList';
import { HistoryFooter } from '../../components/tasks/HistoryFooter';
import { TaskListHeader } from '../../components/tasks/TaskListHeader';
import { TaskListNotices } from '../../components/tasks/TaskListNotices';
import { TaskRow } from '../../components/tasks/TaskRow';
import { TaskListSkeleton } from '../../components/tasks/TaskSkeletons';
import { UnreachableMessage } from '../../components/tasks/UnreachableMessage';
import { Screen, SectionHeading } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { getListTime, type TaskTab } from '../../domain/taskTabs';
import { getDayStart } from '../../domain/taskTimes';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTabTasks } from '../../hooks/useTabTasks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook, useTheme } from '../../theme';

function getListDay(task: TaskView | undefined): number | undefined {
  return task && getDayStart(getListTime(task));
}

export function TaskListScreen({ tab }: { tab: TaskTab }): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatRelativeDay } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const { refresher } = useSession();
  const isOffline = useIsOffline();
  const dayStart = useDayStart();
  const { isLoaded, tasks, history } = useTabTasks(tab);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<TaskView>>(null);
  useScrollToTop(listRef);
  // An empty list shows the history error in its own area.
  const hasHistoryFooter =
    history !== null && (tasks.length > 0 || !history.isError);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([refresher.refresh(), history?.refetch()]);
    setIsRefreshing(false);
  }

  function loadOlderTasks(): void {
    if (history?.hasNextPage && !history.isFetching && !history.isError) {
      void history.fetchNextPage();
    }
  }

  function renderTask({
    item,
    index,
  }: ListRenderItemInfo<TaskView>): ReactElement {
    const hasHeading =
      tab !== 'today' && getListDay(item) !== getListDay(tasks[index - 1]);
    return (
      <View style={styles.cell}>
        {hasHeading && (
          <SectionHeading
            title={formatRelativeDay(getListTime(item), dayStart)}
          />
        )}
        <TaskRow
          task={item}
          impliedDayStart={tab === 'today' ? dayStart : undefined}
        />
      </View>
    );
  }

  function renderEmptyList(): ReactElement | null {
    if (history?.isError) {
      return (
        <UnreachableMessage
          title={t('unreachable.history')}
          onRetry={() => void history.refetch()}
          isRetrying={history.isFetching}
        />
      );
    }
    if (isLoaded) {
      // Until the history has loaded, older completed tasks may exist.
      return history && !history.isSuccess ? null : <EmptyTaskList tab={tab} />;
    }
    return isOffline ? (
      <UnreachableMessage
        title={t('unreachable.list')}
        onRetry={() => void refreshList()}
        isRetrying={isRefreshing}
      />
    ) : (
      <View style={styles.cell}>
        <TaskListSkeleton rowCount={3} />
      </View>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<TaskListHeader tab={tab} taskCount={tasks.length} />}
    >
      <FlatList
        ref={listRef}
        testID={`task-list-${tab}`}
        tabIndex={0}
        data={tasks}
        renderItem={renderTask}
        initialNumToRender={8}
        windowSize={7}
        onEndReached={loadOlderTasks}
        contentContainerStyle={styles.content}
        ListHeaderComponent={isLoaded ? <TaskListNotices tab={tab} /> : null}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          hasHistoryFooter ? <HistoryFooter history={history} /> : null
        }
        ListFooterComponentStyle={styles.cell}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshList()}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.card}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  cell: { gap: spacing.md, paddingTop: spacing.md },
}));

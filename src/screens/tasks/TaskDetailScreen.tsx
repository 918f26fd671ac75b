import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskPhotosCard } from '../../components/photos/TaskPhotosCard';
import { TaskReportsCard } from '../../components/reports/TaskReportsCard';
import { SiteActions } from '../../components/site/SiteActions';
import { AddressCard } from '../../components/tasks/AddressCard';
import { FailedItemsBanner } from '../../components/tasks/FailedItemsBanner';
import { GuestsCard } from '../../components/tasks/GuestsCard';
import { LinenCard } from '../../components/tasks/LinenCard';
import { StatusTimeline } from '../../components/tasks/StatusTimeline';
import { TaskActionBar } from '../../components/tasks/TaskActionBar';
import { TaskHeading } from '../../components/tasks/TaskHeading';
import { TaskLinks } from '../../components/tasks/TaskLinks';
import { TaskLoader } from '../../components/tasks/TaskLoader';
import { AppText, Banner, Card, CardHeader, Screen } from '../../components/ui';
import { useRouteParams } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { useTheme } from '../../theme';

const SCROLL_EVENT_INTERVAL_MS = 32;

function TaskDetail({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('tasks');
  const { typography, isCompact } = useTheme();
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  const { property } = task;
  // Once the worker is inside, the checklist and photos matter more than the way there.
  const isInProgress = task.status === 'in_progress';
  const workCards = (
    <>
      <TaskLinks task={task} />
      <TaskPhotosCard task={task} />
      <TaskReportsCard task={task} />
    </>
  );

  return (
    <Screen
      title={isTitleCollapsed ? property.name : undefined}
      footer={task.status !== 'completed' && <TaskActionBar task={task} />}
      scrollViewProps={{
        testID: 'task-detail',
        scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
        onScroll: ({ nativeEvent }) =>
          setIsTitleCollapsed(
            nativeEvent.contentOffset.y > typography.title.lineHeight,
          ),
      }}
    >
      <TaskHeading task={task} />
      <FailedItemsBanner count={task.failedCount} />
      {/* The compact timeline is tall enough to push the actions off screen. */}
      {!isCompact && <StatusTimeline task={task} />}
      <SiteActions task={task} />
      {isCompact && <StatusTimeline task={task} />}
      {task.notes ? (
        <Banner
          icon="message-text-outline"
          message={task.notes}
          isAnnounced={false}
        />
      ) : null}
      {isInProgress && workCards}
      <AddressCard property={property} />
      {property.checkinInstructions ? (
        <Card>
          <CardHeader icon="door-open" title={t('detail.instructions')} />
          <AppText color="textSecondary">
            {property.checkinInstructions}
          </AppText>
        </Card>
      ) : null}
      <GuestsCard task={task} />
      <LinenCard task={task} />
      {!isInProgress && workCards}
    </Screen>
  );
}

export function TaskDetailScreen(): ReactElement {
  const { taskId } = useRouteParams<'TaskDetail'>();
  // A notification can replace the route's taskId; the key resets the previous task's state.
  return (
    <TaskLoader key={taskId} taskId={taskId}>
      {task => <TaskDetail task={task} />}
    </TaskLoader>
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChecklistProgress } from '../../domain/checklist';
import {
  getDayStart,
  getSameDayArrival,
  isOverdue,
} from '../../domain/taskTimes';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useTaskTransition } from '../../hooks/useTaskTransition';
import { useAppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { AppText, Button, Card, Divider, IconLabel, Touchable } from '../ui';
import { StatusChip } from './StatusChip';
import { STATUS_STYLES } from './statusStyles';
import { OverdueMark, TimeSpentMark, UnsentMark } from './TaskMarks';
import { WrappingRow } from './WrappingRow';

interface TaskRowProps {
  task: TaskView;
  /** Set where no heading names the task's day. A window that starts on another day then names it. */
  impliedDayStart?: number;
}

function WorkSummary({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <Divider />
      <WrappingRow>
        {task.checklist.length > 0 && (
          <IconLabel
            icon="format-list-checks"
            label={t('countOfTotal', {
              ...getChecklistProgress(task.checklist),
            })}
          />
        )}
        <TimeSpentMark task={task} />
        <UnsentMark task={task} />
      </WrappingRow>
    </View>
  );
}

export const TaskRow = memo(function TaskRowContent({
  task,
  impliedDayStart,
}: TaskRowProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatTime, formatWindow, formatWindowWithDay } = useFormatter();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { busyAction, runTransition } = useTaskTransition(task.id);
  const isTaskOverdue = useClockValue(now => isOverdue(task, now));
  const { windowStart, windowEnd, property } = task;
  const arrivalAt = getSameDayArrival(task);
  const isStarted = task.startedAt !== null;
  const windowText =
    impliedDayStart === undefined ||
    getDayStart(windowStart) === impliedDayStart
      ? formatWindow(windowStart, windowEnd)
      : formatWindowWithDay(windowStart, windowEnd, impliedDayStart);

  return (
    <Card
      testID={`task-row-${task.id}`}
      isPadded={false}
      edgeTone={isTaskOverdue ? 'error' : STATUS_STYLES[task.status].tone}
    >
      <Touchable
        style={styles.content}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      >
        <WrappingRow isSpread>
          <AppText variant="smallStrong" color="textSecondary">
            {windowText}
          </AppText>
          <StatusChip status={task.status} />
        </WrappingRow>
        <AppText variant="heading">{property.name}</AppText>
        <WrappingRow>
          <IconLabel icon="map-marker-outline" label={property.city} />
          <OverdueMark task={task} />
          {!isStarted && <UnsentMark task={task} />}
        </WrappingRow>
        {arrivalAt !== null && (
          <IconLabel
            icon="bag-suitcase-outline"
            color="warning"
            label={t('list.sameDayArrival', { time: formatTime(arrivalAt) })}
          />
        )}
        {task.failedCount > 0 && (
          <IconLabel
            icon="cloud-alert-outline"
            color="error"
            label={t('send.failed', { count: task.failedCount })}
          />
        )}
        {isStarted && <WorkSummary task={task} />}
      </Touchable>
      {/* The button outlasts a double tap, which would otherwise land on the next row. */}
      {(task.status === 'assigned' || busyAction !== null) && (
        <Button
          label={t('action.accept')}
          aria-label={t('action.acceptNamed', { name: property.name })}
          icon="check"
          isBusy={busyAction !== null}
          onPress={() => runTransition('accept')}
          style={styles.acceptButton}
        />
      )}
    </Card>
  );
});

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  content: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingLeft: spacing.lg + spacing.xs,
  },
  summary: { gap: spacing.sm, marginTop: spacing.xs },
  acceptButton: {
    minHeight: sizes.touchTarget,
    margin: spacing.lg,
    marginTop: -spacing.xs,
    marginLeft: spacing.lg + spacing.xs,
  },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import {
  hasReachedStatus,
  TASK_STATUSES,
  type TaskStatus,
} from '../../domain/transitions';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook, type Theme } from '../../theme';
import { AppText, Card, Icon } from '../ui';
import { STATUS_STYLES } from './statusStyles';

const TIME_FIELDS = {
  assigned: 'assignedAt',
  accepted: 'acceptedAt',
  in_progress: 'startedAt',
  completed: 'completedAt',
} as const;

/** Above this scale, the longest status name is wider than a quarter of the card. */
const MAX_HORIZONTAL_FONT_SCALE = 1.05;

type LayoutStyles = Record<
  'timeline' | 'step' | 'connector' | 'texts',
  ViewStyle
>;

interface TimelineStepProps {
  task: TaskView;
  status: TaskStatus;
  nextStatus: TaskStatus | undefined;
}

function TimelineStep({
  task,
  status,
  nextStatus,
}: TimelineStepProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatTimestamp } = useFormatter();
  const dayStart = useDayStart();
  const styles = useStyles();
  const isReached = hasReachedStatus(task.status, status);
  const reachedAt = task[TIME_FIELDS[status]];
  const label = t(`status.${status}`);
  const time = reachedAt === null ? null : formatTimestamp(reachedAt, dayStart);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${time ?? t('detail.notReached')}`}
      style={styles.step}
    >
      {nextStatus && (
        <View
          style={[
            styles.connector,
            hasReachedStatus(task.status, nextStatus) && styles.reached,
          ]}
        />
      )}
      <View style={[styles.marker, isReached && styles.reached]}>
        <Icon
          name={STATUS_STYLES[status].icon}
          size="sm"
          color={isReached ? 'onPrimary' : 'textMuted'}
        />
      </View>
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          color={isReached ? 'text' : 'textMuted'}
          isCentered
        >
          {label}
        </AppText>
        {time !== null && (
          <AppText variant="caption" color="textMuted" isCentered>
            {time}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function StatusTimeline({ task }: { task: TaskView }): ReactElement {
  const styles = useStyles();
  return (
    <Card role="list" isPadded={false} style={styles.timeline}>
      {TASK_STATUSES.map((status, index) => (
        <TimelineStep
          key={status}
          task={task}
          status={status}
          nextStatus={TASK_STATUSES[index + 1]}
        />
      ))}
    </Card>
  );
}

function createHorizontalStyles({
  spacing,
  borderWidths,
}: Theme): LayoutStyles {
  const markerRadius = spacing.lg;
  return {
    timeline: {
      flexDirection: 'row',
      paddingVertical: spacing.lg,
      paddingHorizontal: spacing.xs,
    },
    step: { flex: 1, alignItems: 'center', gap: spacing.sm },
    connector: {
      top: markerRadius,
      left: '50%',
      width: '100%',
      height: borderWidths.thick,
    },
    // The longest status name is slightly wider than a step on a 360-point phone.
    texts: {
      alignSelf: 'stretch',
      alignItems: 'center',
      gap: spacing.xs,
      marginHorizontal: -spacing.xs,
    },
  };
}

function createVerticalStyles({ spacing, borderWidths }: Theme): LayoutStyles {
  const markerRadius = spacing.lg;
  return {
    timeline: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
    step: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
    },
    connector: {
      top: '50%',
      left: markerRadius - borderWidths.thin,
      width: borderWidths.thick,
      height: '100%',
    },
    texts: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  };
}

const useStyles = createStyleHook(theme => {
  const { colors, spacing, radii } = theme;
  const isVertical =
    theme.isCompact || theme.fontScale > MAX_HORIZONTAL_FONT_SCALE;
  const layout = isVertical
    ? createVerticalStyles(theme)
    : createHorizontalStyles(theme);
  return {
    ...layout,
    connector: {
      ...layout.connector,
      position: 'absolute',
      backgroundColor: colors.border,
    },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: spacing.xxl,
      height: spacing.xxl,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    reached: { backgroundColor: colors.primary },
  };
});

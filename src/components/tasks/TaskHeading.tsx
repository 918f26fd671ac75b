import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { AppText, IconLabel } from '../ui';
import { StatusChip } from './StatusChip';
import { OverdueMark, TimeSpentMark, UnsentMark } from './TaskMarks';
import { WrappingRow } from './WrappingRow';

export function TaskHeading({ task }: { task: TaskView }): ReactElement {
  const { formatWindowWithDay } = useFormatter();
  const dayStart = useDayStart();
  const styles = useStyles();
  return (
    <View testID="task-heading" style={styles.heading}>
      <WrappingRow isSpread>
        <AppText role="heading" variant="title">
          {task.property.name}
        </AppText>
        <StatusChip status={task.status} />
      </WrappingRow>
      <WrappingRow>
        <IconLabel
          icon="clock-outline"
          variant="smallStrong"
          color="textSecondary"
          label={formatWindowWithDay(
            task.windowStart,
            task.windowEnd,
            dayStart,
          )}
        />
        <OverdueMark task={task} />
        <TimeSpentMark task={task} isLabeled />
        <UnsentMark task={task} />
      </WrappingRow>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
}));

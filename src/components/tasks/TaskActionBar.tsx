import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countPhotos } from '../../domain/completion';
import { MINUTE_MS } from '../../domain/taskTimes';
import { getEarliestStartTime, isStartAllowed } from '../../domain/transitions';
import { useClockValue, useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useTaskTransition } from '../../hooks/useTaskTransition';
import { useAppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { AppText, Button } from '../ui';

const START_CHECK_INTERVAL_MS = 1_000;

interface StartButtonProps {
  windowStart: string;
  isBusy: boolean;
  onPress: () => void;
}

function StartButton({
  windowStart,
  isBusy,
  onPress,
}: StartButtonProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { formatTimestamp } = useFormatter();
  const dayStart = useDayStart();
  const isAllowed = useClockValue(
    now => isStartAllowed(windowStart, now),
    START_CHECK_INTERVAL_MS,
  );
  // Rounded up, so that Start is enabled at the time shown.
  const startTime =
    Math.ceil(getEarliestStartTime(windowStart) / MINUTE_MS) * MINUTE_MS;

  return (
    <>
      {!isAllowed && (
        <AppText variant="small" color="textSecondary" isCentered>
          {t('detail.startFrom', {
            time: formatTimestamp(startTime, dayStart),
          })}
        </AppText>
      )}
      <Button
        label={t('action.start')}
        icon="play"
        isDisabled={!isAllowed}
        isBusy={isBusy}
        onPress={onPress}
      />
    </>
  );
}

/** The next step of an unfinished task. */
export function TaskActionBar({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { busyAction, runTransition } = useTaskTransition(task.id);

  if (task.status === 'assigned' || busyAction === 'accept') {
    return (
      <Button
        label={t('action.accept')}
        icon="check"
        isBusy={busyAction !== null}
        onPress={() => runTransition('accept')}
      />
    );
  }
  if (task.status === 'accepted' || busyAction === 'start') {
    return (
      <StartButton
        windowStart={task.windowStart}
        isBusy={busyAction !== null}
        onPress={() => runTransition('start')}
      />
    );
  }

  const hasBeforePhoto = countPhotos(task.photos, 'before') > 0;
  return (
    <>
      {!hasBeforePhoto && (
        <Button
          label={t('detail.takeBeforePhotos')}
          icon="camera-outline"
          onPress={() =>
            navigation.navigate('PhotoCapture', { taskId: task.id })
          }
        />
      )}
      <Button
        label={t('action.complete')}
        icon="check-all"
        variant={hasBeforePhoto ? 'primary' : 'tonal'}
        onPress={() => navigation.navigate('CompleteTask', { taskId: task.id })}
      />
    </>
  );
}

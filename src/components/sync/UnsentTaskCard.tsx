import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import type { PendingAction } from '../../sync/queue/pendingAction';
import type { UploadState } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { PhotoStrip } from '../photos/PhotoStrip';
import { ReportSummary } from '../reports/ReportSummary';
import {
  AppText,
  Card,
  CardHeader,
  Chip,
  Divider,
  IconLabel,
  type IconName,
} from '../ui';
import { PhotoFailureNotes } from './PhotoFailureNotes';
import { SEND_STATE_APPEARANCES } from './sendState';
import { getUnsentWork, type ChangeType } from './unsentWork';

const CHANGE_ICONS: Record<ChangeType, IconName> = {
  accept: 'check',
  start: 'broom',
  complete: 'check-all',
  tick: 'format-list-checks',
  delete_photo: 'trash-can-outline',
};

interface WorkRowProps {
  icon: IconName;
  label: string;
  state: UploadState;
}

function WorkRow({ icon, label, state }: WorkRowProps): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconLabel icon={icon} label={label} variant="body" color="text" />
      <Chip
        {...SEND_STATE_APPEARANCES[state]}
        label={t(`sendState.${state}`)}
      />
    </View>
  );
}

interface UnsentTaskCardProps {
  taskId: string;
  /** The task's pending actions, at least one. */
  actions: readonly PendingAction[];
}

export function UnsentTaskCard({
  taskId,
  actions,
}: UnsentTaskCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { cache } = useSession();
  const task = useStore(cache, state => state.tasksById.get(taskId));
  const isListLoaded = useStore(cache, state => state.isLoaded);
  const { changes, photoGroups, reports } = getUnsentWork(
    task,
    actions,
    isListLoaded,
  );
  const title =
    task?.property.name ??
    actions.find(action => action.propertyName !== '')?.propertyName;

  return (
    <Card testID={`unsent-${taskId}`}>
      <CardHeader title={title ?? t('removedTask')} />
      {changes.map(({ type, count, isBlocked }) => (
        <Fragment key={type}>
          <Divider />
          <WorkRow
            icon={CHANGE_ICONS[type]}
            label={t(`change.${type}`, { count })}
            state="pending"
          />
          {isBlocked && (
            <AppText variant="small" color="textMuted">
              {t('completionBlocked')}
            </AppText>
          )}
        </Fragment>
      ))}
      {photoGroups.map(([kind, photos]) => (
        <Fragment key={kind}>
          <Divider />
          <WorkRow
            icon="camera-outline"
            label={t(`photoCount.${kind}`, { count: photos.length })}
            state={
              photos.every(photo => photo.uploadState === 'failed')
                ? 'failed'
                : 'pending'
            }
          />
          <PhotoStrip taskId={taskId} kind={kind} photos={photos} />
        </Fragment>
      ))}
      <PhotoFailureNotes photos={photoGroups.flatMap(([, photos]) => photos)} />
      {reports.map(report => (
        <Fragment key={report.id}>
          <Divider />
          <ReportSummary report={report} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));

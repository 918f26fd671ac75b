import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { ACCESS_RADIUS_M } from '../../domain/proximity';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { useSiteLinks } from '../../hooks/useSiteLinks';
import { useAppNavigation } from '../../navigation/hooks';
import type { AccessRefusal } from '../../sync/site/accessCheck';
import type { TaskView } from '../../sync/tasks/taskView';
import { Button, StateMessage } from '../ui';
import { REFUSAL_STYLES, type RefusalAction } from './refusalStyles';

interface AccessRefusalMessageProps {
  task: TaskView;
  refusal: AccessRefusal;
  onCheck: () => void;
  onClose: () => void;
}

export function AccessRefusalMessage({
  task,
  refusal,
  onCheck,
  onClose,
}: AccessRefusalMessageProps): ReactElement {
  const { t } = useTranslation(['site', 'common']);
  const { formatDistance } = useFormatter();
  const { commands } = useSession();
  const navigation = useAppNavigation();
  const links = useSiteLinks();
  const handleSaveError = useSaveErrorHandler('transition_task');

  const buttons: Record<RefusalAction, ComponentProps<typeof Button>> = {
    check: { icon: 'refresh', label: t('access.checkAgain'), onPress: onCheck },
    retry: { icon: 'refresh', label: t('common:retry'), onPress: onCheck },
    allow: { label: t('access.allowLocation'), onPress: onCheck },
    appSettings: {
      label: t('common:settings'),
      onPress: links.openAppSettings,
    },
    locationSettings: {
      label: t('access.turnOnLocation'),
      onPress: links.openLocationSettings,
    },
    directions: {
      icon: 'directions',
      label: t('directions'),
      onPress: () => links.openDirections(task.property),
    },
    accept: {
      icon: 'check',
      label: t('access.acceptTask'),
      onPress: () =>
        void commands
          .transitionTask(task.id, 'accept')
          .then(onCheck, handleSaveError),
    },
    report: {
      label: t('access.reportProblem'),
      onPress: () => navigation.navigate('ReportProblem', { taskId: task.id }),
    },
    close: { label: t('common:done'), onPress: onClose },
  };

  const { reason } = refusal;
  const { icon, tone, actions } = REFUSAL_STYLES[reason];
  const values = {
    distance: reason === 'too_far' ? formatDistance(refusal.distanceM) : '',
    radius: ACCESS_RADIUS_M,
  };

  return (
    <StateMessage
      icon={icon}
      tone={tone}
      title={t(`access.refusals.${reason}.title`, values)}
      titleVariant={reason === 'too_far' ? 'display' : 'heading'}
      message={t(`access.refusals.${reason}.message`, values)}
    >
      {actions.map((action, index) => (
        <Button
          key={action}
          variant={index === 0 ? 'primary' : 'tonal'}
          {...buttons[action]}
        />
      ))}
    </StateMessage>
  );
}

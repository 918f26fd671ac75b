import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  Screen,
  StateMessage,
  type IconName,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppNavigation } from '../../navigation/hooks';
import { isContent, type PendingAction } from '../../sync/queue/pendingAction';
import type { Tone } from '../../theme';

type DeliveryState = 'sent' | 'sending' | 'offline' | 'failed';

const APPEARANCES: Record<DeliveryState, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'check', tone: 'success' },
  sending: { icon: 'cloud-upload-outline', tone: 'primary' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

function getDeliveryState(
  actions: PendingAction[],
  reportId: string,
  isOffline: boolean,
): DeliveryState {
  const unsent = actions
    .filter(isContent)
    .filter(
      action =>
        action.id === reportId ||
        (action.action === 'upload_report_photo' &&
          action.reportId === reportId),
    );
  if (unsent.length === 0) {
    return 'sent';
  }
  if (unsent.some(action => action.failure !== null)) {
    return 'failed';
  }
  return isOffline ? 'offline' : 'sending';
}

interface ReportConfirmationProps {
  reportId: string;
  isUrgent: boolean;
}

/** Follows the queue, so it says "sent" only once the server has the report and its photos. */
export function ReportConfirmation({
  reportId,
  isUrgent,
}: ReportConfirmationProps): ReactElement {
  const { t } = useTranslation(['reports', 'common', 'sync']);
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const state = useStore(useSession().queue, ({ actions }) =>
    getDeliveryState(actions, reportId, isOffline),
  );
  const title = t(`delivery.${state}.title`);

  const footer =
    state === 'failed' ? (
      <Button
        label={t('sync:details')}
        onPress={() => navigation.replace('SyncStatus')}
      />
    ) : (
      <Button label={t('common:done')} onPress={() => navigation.goBack()} />
    );

  return (
    <Screen title={t('title')} footer={footer}>
      <StateMessage
        {...APPEARANCES[state]}
        title={title}
        message={t(`delivery.${state}.message`)}
        isFullHeight
      >
        {isUrgent && (state === 'offline' || state === 'failed') && (
          <Banner icon="phone-outline" message={t('callIfUrgent')} />
        )}
      </StateMessage>
    </Screen>
  );
}

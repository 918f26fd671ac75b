import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import type { AccessPanel } from '../../sync/site/accessPanel';
import { getWifiNetwork } from '../../sync/site/wifiConnector';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { Button, IconLabel, StateMessage } from '../ui';
import { AccessCode } from './AccessCode';
import { AccessRefusalMessage } from './AccessRefusalMessage';
import { WifiCard } from './WifiCard';

interface AccessContentProps {
  task: TaskView;
  panel: AccessPanel;
  onClose: () => void;
}

export function AccessContent({
  task,
  panel,
  onClose,
}: AccessContentProps): ReactElement {
  const { t } = useTranslation('site');
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const { view, joinStatus } = useStore(panel);
  const runCheck = (): void => void panel.runCheck();

  switch (view.status) {
    case 'checking':
      return (
        <StateMessage
          icon={null}
          title={t('access.checking.title')}
          message={t('access.checking.message')}
          style={styles.progress}
        />
      );

    case 'hidden':
      return (
        <StateMessage
          icon="eye-off-outline"
          title={t('access.hidden.title')}
          message={t('access.hidden.message')}
        >
          <Button
            icon="eye-outline"
            label={t('access.showAgain')}
            onPress={runCheck}
          />
        </StateMessage>
      );

    case 'refused':
      return (
        <AccessRefusalMessage
          task={task}
          refusal={view.refusal}
          onCheck={runCheck}
          onClose={onClose}
        />
      );

    case 'granted': {
      const network = getWifiNetwork(view.details);
      const time = formatTime(view.details.expiresAt);
      return (
        <>
          <AccessCode code={view.details.accessCode} />
          {network && (
            <WifiCard
              network={network}
              joinStatus={joinStatus}
              onJoin={() => void panel.joinWifi()}
            />
          )}
          <View style={styles.expiry}>
            <IconLabel
              icon="shield-check-outline"
              label={t('access.availableUntil', { time })}
            />
          </View>
        </>
      );
    }
  }
}

const useStyles = createStyleHook(({ sizes }) => ({
  // About as tall as the result, so that the sheet barely moves when it arrives.
  progress: {
    justifyContent: 'center',
    minHeight: sizes.iconCircle * 3,
  },
  expiry: { flexDirection: 'row', justifyContent: 'center' },
}));

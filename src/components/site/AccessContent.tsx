import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import type { AccessPanel } from '../../sync/site/accessPanel';
import { getWifiNetwork } from '../../sync/site/wifiConnector';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { AppText, Button, IconLabel, Spinner, StateMessage } from '../ui';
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
        <View aria-live="polite" style={styles.progress}>
          <Spinner size="large" />
          <AppText variant="heading" isCentered>
            {t('access.checking.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('access.checking.message')}
          </AppText>
        </View>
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

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  // About as tall as the result, so that the sheet barely moves when it arrives.
  progress: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconCircle * 3,
  },
  expiry: { flexDirection: 'row', justifyContent: 'center' },
}));

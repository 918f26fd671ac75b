import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { WifiNetwork } from '../../services/WifiService';
import type { JoinStatus } from '../../sync/site/accessPanel';
import { createStyleHook, useTheme } from '../../theme';
import {
  AppText,
  Banner,
  Button,
  IconButton,
  IconLabel,
  ListGroup,
} from '../ui';
import { WifiRow } from './WifiRow';

/** Its length is fixed, so it tells nothing about the password. */
const PASSWORD_MASK = '••••••••••';

interface WifiCardProps {
  network: WifiNetwork;
  joinStatus: JoinStatus;
  onJoin: () => void;
}

export function WifiCard({
  network: { ssid, password },
  joinStatus,
  onJoin,
}: WifiCardProps): ReactElement {
  const { t } = useTranslation('site');
  const { isCompact } = useTheme();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  const isJoined = joinStatus === 'joined';
  const joinControl = isJoined ? (
    <IconLabel
      icon="check-circle"
      label={t('wifi.joined')}
      variant="smallStrong"
      color="success"
    />
  ) : (
    <Button
      variant={isCompact ? 'tonal' : 'text'}
      label={t('wifi.join')}
      isBusy={joinStatus === 'joining'}
      onPress={onJoin}
    />
  );

  return (
    <>
      <ListGroup>
        <WifiRow
          icon="wifi"
          label={t('wifi.network')}
          trailing={!isCompact && joinControl}
          footer={isCompact && !isJoined && joinControl}
        >
          <AppText variant="bodyStrong" selectable={false}>
            {ssid}
          </AppText>
          {isCompact && isJoined && joinControl}
        </WifiRow>
        {password ? (
          <WifiRow
            icon="lock-outline"
            label={t('wifi.password')}
            trailing={
              <IconButton
                icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                color="primary"
                label={t(
                  isRevealed ? 'wifi.hidePassword' : 'wifi.showPassword',
                )}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            }
          >
            <AppText
              variant="bodyStrong"
              selectable={false}
              aria-hidden={!isRevealed}
              style={isRevealed && styles.password}
            >
              {isRevealed ? password : PASSWORD_MASK}
            </AppText>
          </WifiRow>
        ) : (
          <WifiRow icon="lock-open-outline" label={t('wifi.password')}>
            <AppText>{t('wifi.noPassword')}</AppText>
          </WifiRow>
        )}
      </ListGroup>
      {joinStatus === 'failed' && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t('wifi.joinByHand')}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(() => ({
  // A monospaced font tells l from I and 0 from O.
  password: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
}));

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { createErrorHandler } from '../../sync/errorReporting';
import { PROMPT_DISMISSAL_FORMAT } from '../../sync/push/promptDismissal';
import { createStyleHook, useTheme } from '../../theme';
import { AppText, Icon, IconButton, Touchable } from '../ui';

/** Gives the reason for notifications before the OS asks, which it does only once. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { isCompact } = useTheme();
  const styles = useStyles();
  const { records, services, worker } = useSession();
  const { permission, requestPermission } = useNotificationPermission();
  const dismissal = records.getRecord(PROMPT_DISMISSAL_FORMAT, worker.id);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    dismissal
      .load()
      .then(() => setIsVisible(!dismissal.getState()))
      .catch(
        createErrorHandler(services.crashReports, 'load_prompt_dismissal'),
      );
  }, [dismissal, services]);

  function dismissPrompt(): void {
    setIsVisible(false);
    dismissal
      .update(() => true)
      .catch(createErrorHandler(services.crashReports, 'dismiss_prompt'));
  }

  if (!isVisible || permission !== 'undetermined') {
    return null;
  }
  return (
    <View style={styles.card}>
      <Touchable onPress={requestPermission} style={styles.request}>
        {!isCompact && <Icon name="bell-ring-outline" color="primary" />}
        <View style={styles.texts}>
          <AppText variant="smallStrong" color="primary">
            {t('prompt.title')}
          </AppText>
          <AppText
            variant={isCompact ? 'caption' : 'small'}
            color="textSecondary"
          >
            {t('prompt.reason')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('prompt.dismiss')}
        onPress={dismissPrompt}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ tones, spacing, radii, sizes }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: tones.primary.tint,
  },
  request: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));

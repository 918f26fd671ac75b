import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TaskAlert } from '../../sync/push/taskAlert';
import { createStyleHook, useTheme } from '../../theme';
import { AppText, FadeIn, Icon, IconButton, Touchable } from '../ui';

const DURATION_MS = 8_000;

interface NotificationBannerProps {
  alert: TaskAlert;
  onPress: () => void;
  onDismiss: (alertId: string) => void;
}

export function NotificationBanner({
  alert,
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { isCompact } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${alert.title}. ${alert.body}`);
    const timer = setTimeout(() => onDismiss(alert.id), DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert, onDismiss]);

  return (
    <FadeIn
      role="status"
      testID="notification-banner"
      style={[styles.banner, { top: insets.top }]}
    >
      <Touchable onPress={onPress} style={styles.content}>
        {!isCompact && (
          <View style={styles.iconCircle}>
            <Icon
              name={
                alert.type === 'assigned'
                  ? 'bell-ring-outline'
                  : 'calendar-edit'
              }
              color="primary"
            />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{alert.title}</AppText>
          <AppText variant="small" color="textSecondary">
            {alert.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('banner.dismiss')}
        onPress={() => onDismiss(alert.id)}
      />
    </FadeIn>
  );
}

const useStyles = createStyleHook(
  ({ colors, tones, spacing, radii, borderWidths }) => ({
    banner: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      marginTop: spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.card,
      borderWidth: borderWidths.thin,
      borderColor: tones.primary.edge,
      backgroundColor: colors.card,
      boxShadow: `0 ${spacing.xs}px ${spacing.lg}px ${colors.shadow}`,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.md,
      paddingVertical: spacing.md,
    },
    iconCircle: {
      padding: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: tones.primary.tint,
    },
    texts: { flex: 1 },
  }),
);

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Toast } from '../../context/toastStore';
import { createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BASE_DURATION_MS = 4000;
const CHARACTER_DURATION_MS = 40;

interface ToastCardProps {
  toast: Toast;
  onDismiss: (toastId: number) => void;
}

/** The timer runs only while the toast is rendered, so none expires unseen. */
export function ToastCard({ toast, onDismiss }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const { id, message, icon = 'information-outline', action } = toast;
  useEffect(() => {
    const durationMs =
      BASE_DURATION_MS + message.length * CHARACTER_DURATION_MS;
    const timer = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, message, onDismiss]);
  return (
    <FadeIn style={styles.toast}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} size="md" color="onToast" />
        <AppText variant="smallStrong" color="onToast">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss(id);
            action.onPress();
          }}
        >
          <AppText variant="smallStrong" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </FadeIn>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, sizes, isCompact }) => ({
    toast: {
      flexDirection: isCompact ? 'column' : 'row',
      borderRadius: radii.control,
      backgroundColor: colors.toast,
      boxShadow: `0 ${spacing.xs}px ${spacing.md}px ${colors.shadow}`,
    },
    message: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    action: {
      alignItems: 'flex-end',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
  }),
);

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { getToastText, type Toast } from '../../context/toastStore';
import { createStyleHook, useTheme } from '../../theme';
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

/** A press dismisses it. The timer runs only while the toast is rendered, so none expires unseen. */
export function ToastCard({ toast, onDismiss }: ToastCardProps): ReactElement {
  const { isExtraCompact } = useTheme();
  const styles = useStyles();
  const { id, message, detail, icon = 'information-outline', action } = toast;
  const characterCount = getToastText(toast).length;
  useEffect(() => {
    const durationMs =
      BASE_DURATION_MS + characterCount * CHARACTER_DURATION_MS;
    const timer = setTimeout(() => onDismiss(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, characterCount, onDismiss]);
  return (
    <FadeIn style={styles.toast}>
      <Touchable
        role="alert"
        onPress={() => onDismiss(id)}
        style={styles.message}
      >
        {!isExtraCompact && <Icon name={icon} size="md" color="onToast" />}
        <View style={styles.texts}>
          <AppText variant="smallStrong" color="onToast">
            {message}
          </AppText>
          {detail !== undefined && (
            <AppText variant="small" color="onToast">
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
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
    texts: { flex: 1 },
    action: {
      alignItems: 'flex-end',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      marginTop: isCompact ? -spacing.md : 0,
      paddingHorizontal: spacing.lg,
    },
  }),
);

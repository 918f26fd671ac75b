import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useToastStore } from '../../context/ToastContext';
import { getActiveOutletId } from '../../context/toastStore';
import { createStyleHook } from '../../theme';
import { ToastCard } from './ToastCard';

interface ToastOutletProps {
  /** Shows toasts at the top of the window, and takes them from the screen behind. */
  isModal?: boolean;
  /** The distance from the parent's bottom edge when `isModal` is false. */
  bottomOffset?: number;
}

/** Where toasts appear. Of all mounted outlets, only the frontmost renders them. */
export function ToastOutlet({
  isModal = false,
  bottomOffset = 0,
}: ToastOutletProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const state = useStore(useToastStore());
  const { toasts, dismissToast, registerOutlet } = state;
  useEffect(
    () => registerOutlet({ id, isModal }),
    [id, isModal, registerOutlet],
  );
  if (toasts.length === 0 || getActiveOutletId(state) !== id) {
    return null;
  }
  const position = isModal ? { top: insets.top } : { bottom: bottomOffset };
  return (
    <View style={[styles.outlet, position]}>
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} onDismiss={dismissToast} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  outlet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 10,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
}));

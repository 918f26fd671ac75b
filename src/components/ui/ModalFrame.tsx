import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../theme';
import { ToastOutlet } from './ToastOutlet';

interface ModalFrameProps {
  isVisible: boolean;
  label: string;
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  alignment: 'center' | 'flex-end';
  children: ReactNode;
}

/** The backdrop and modal window behind dialogs and sheets. */
export function ModalFrame({
  isVisible,
  label,
  onClose,
  alignment,
  children,
}: ModalFrameProps): ReactElement {
  const { isMotionReduced, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.backdrop,
          { justifyContent: alignment, paddingTop: insets.top + spacing.lg },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
        {isVisible && <ToastOutlet isModal />}
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
}));

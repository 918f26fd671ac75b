import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAccessPanel } from '../../hooks/useAccessPanel';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook, useTheme } from '../../theme';
import { SheetHeader, ToastOutlet } from '../ui';
import { AccessContent } from './AccessContent';

const OPEN_ANIMATION = { speed: 20, bounciness: 0 };

interface AccessSheetProps {
  task: TaskView;
  onClosed: () => void;
}

/** Opens when it mounts. */
export function AccessSheet({
  task,
  onClosed,
}: AccessSheetProps): ReactElement {
  const { t } = useTranslation('site');
  const { colors, sizes, fontScale, isMotionReduced } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const panel = useAccessPanel(task.id);
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);

  // The library's own limit lets a tall sheet slide under the status bar. While
  // the secrets show, a Wi-Fi toast needs room above the sheet too.
  const isGranted = useStore(panel, ({ view }) => view.status === 'granted');
  const toastHeight = isGranted ? sizes.touchTarget * fontScale : 0;
  const topClearance = insets.top + sizes.row + toastHeight;
  const maxHeight = height - topClearance - insets.bottom;
  const closeSheet = (): void => sheetRef.current?.hide();

  return (
    <ActionSheet
      ref={sheetRef}
      aria-label={t('access.title')}
      onClose={onClosed}
      gestureEnabled
      animated={!isMotionReduced}
      openAnimationConfig={OPEN_ANIMATION}
      keyboardHandlerEnabled={false}
      safeAreaInsets={insets}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ 'aria-hidden': true, focusable: false }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      testIDs={{ backdrop: 'access-backdrop', sheet: 'access-sheet' }}
      ExtraOverlayComponent={<ToastOutlet isModal />}
    >
      <ScrollView
        onAccessibilityEscape={closeSheet}
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <SheetHeader
          title={t('access.title')}
          subtitle={task.property.name}
          onClose={closeSheet}
        />
        <AccessContent task={task} panel={panel} onClose={closeSheet} />
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  indicator: {
    width: spacing.xxl + spacing.sm,
    height: spacing.xs,
    marginTop: spacing.sm,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
}));

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../theme';
import { ScreenHeader } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps {
  title?: string;
  /** Replaces the default header, a back arrow with `title`. Pass null for none. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children bring their own list; they then get no padding. */
  isScrollable?: boolean;
  scrollViewProps?: ScrollViewProps;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard avoidance, footer and toasts. */
export function Screen({
  title,
  header = <ScreenHeader title={title} />,
  footer,
  isScrollable = true,
  scrollViewProps,
  children,
}: ScreenProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const framePadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // Android draws edge to edge and does not resize for the keyboard, like iOS.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, framePadding]}
    >
      {header}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            {...scrollViewProps}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bodyInset + spacing.lg },
              scrollViewProps?.contentContainerStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, { paddingBottom: bodyInset }]}>
            {children}
          </View>
        )}
        {isFocused && <ToastOutlet bottomOffset={bodyInset} />}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors, spacing, borderWidths }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: borderWidths.thin,
    borderTopColor: colors.border,
  },
}));

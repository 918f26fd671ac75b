import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveRegion } from '../../hooks/useLiveRegion';
import { createStyleHook } from '../../theme';
import { AppText, IconButton } from '../ui';

interface ViewerFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The dark, full-screen frame around an enlarged photo. */
export function ViewerFrame({
  title,
  subtitle,
  onClose,
  trailing,
  children,
}: ViewerFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const liveRegionProps = useLiveRegion(title, subtitle);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View onAccessibilityEscape={onClose} style={[styles.frame, padding]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="onPhoto"
          label={t('close')}
          onPress={onClose}
        />
        <View {...liveRegionProps} style={styles.titles}>
          <AppText role="heading" variant="heading" color="onPhoto">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="onPhoto">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, sizes }) => ({
  frame: { flex: 1, backgroundColor: colors.photoBackdrop },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    padding: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { UploadState } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { SEND_STATE_APPEARANCES } from '../sync/sendState';
import { AppText, Icon, ProgressBar } from '../ui';

/** Labels are clipped by the thumbnail beyond this OS font scale; its aria-label has the same words. */
const MAX_FONT_SCALE = 1.3;

interface UploadIndicatorProps {
  uploadState: UploadState;
  /** The sent fraction while the upload runs. */
  progress: number | undefined;
  /** Shows a corner badge instead of words. */
  isSmall: boolean;
  canRetry: boolean;
}

/** The upload state, drawn over a thumbnail. */
export function UploadIndicator({
  uploadState,
  progress,
  isSmall,
  canRetry,
}: UploadIndicatorProps): ReactElement {
  const { t } = useTranslation(['photos', 'sync']);
  const { formatPercent } = useFormatter();
  const styles = useStyles();
  const { icon, tone } = SEND_STATE_APPEARANCES[uploadState];
  const textProps = {
    variant: 'captionStrong',
    color: 'onPhoto',
    isCentered: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  if (uploadState === 'pending' && progress !== undefined) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.overlay, styles.uploading]}>
        <AppText {...textProps}>{formatPercent(progress)}</AppText>
        <ProgressBar fraction={progress} label={t('sync:sending')} isOnPhoto />
      </View>
    );
  }
  if (uploadState === 'uploaded' || isSmall) {
    return (
      <View style={styles.badge}>
        <Icon name={icon} size="sm" color={tone} />
      </View>
    );
  }
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        uploadState === 'failed' && styles.failed,
      ]}
    >
      <Icon name={canRetry ? 'refresh' : icon} size="md" color="onPhoto" />
      <AppText {...textProps}>
        {canRetry ? t('failedRetry') : t(`sync:sendState.${uploadState}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.photoScrim,
  },
  uploading: { paddingHorizontal: '15%' },
  failed: { backgroundColor: colors.photoErrorScrim },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));

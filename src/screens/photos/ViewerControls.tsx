import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getReasonKey,
  isRetryable,
  SEND_STATE_APPEARANCES,
} from '../../components/sync/sendState';
import { Banner, Chip, IconButton } from '../../components/ui';
import { useQueueCommands } from '../../hooks/useQueueCommands';
import { createStyleHook } from '../../theme';
import type { ViewerPhoto } from './useViewerPhotos';

interface ViewerControlsProps {
  photo: ViewerPhoto;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

/** The photo's sent state, between the buttons that replace a swipe. */
export function ViewerControls({
  photo: { id, uploadState, blockReason },
  index,
  photoCount,
  onIndexChange,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation(['photos', 'sync', 'common']);
  const { retryActions } = useQueueCommands();
  const styles = useStyles();
  const retryAction = {
    label: t('common:retry'),
    onPress: () => retryActions([id]),
  };
  return (
    <View style={styles.controls}>
      {blockReason && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t(`sync:${getReasonKey(blockReason)}`)}
          action={isRetryable(blockReason) ? retryAction : undefined}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          color="onPhoto"
          label={t('previous')}
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        {uploadState && (
          <Chip
            {...SEND_STATE_APPEARANCES[uploadState]}
            label={t(`sync:sendState.${uploadState}`)}
          />
        )}
        <IconButton
          icon="chevron-right"
          color="onPhoto"
          label={t('next')}
          isDisabled={index === photoCount - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  controls: { gap: spacing.sm, padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));

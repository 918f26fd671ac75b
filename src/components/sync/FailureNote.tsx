import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveRegion } from '../../hooks/useLiveRegion';
import { useQueueCommands } from '../../hooks/useQueueCommands';
import type { BlockReason } from '../../sync/queue/actionOrder';
import { createStyleHook } from '../../theme';
import { AppText, Button, ConfirmDialog, IconLabel } from '../ui';
import { getReasonKey, isRetryable } from './sendState';

interface FailureNoteProps {
  subject: 'photo' | 'report';
  reason: BlockReason;
  /** The pending actions that are blocked for `reason`. */
  actionIds: readonly string[];
}

/** Says why photos or a report were not sent, with Retry and a confirmed Delete. */
export function FailureNote({
  subject,
  reason,
  actionIds,
}: FailureNoteProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const { retryActions, discardActions } = useQueueCommands();
  // The ids are fixed when the dialog opens, so that a later failure is not discarded unseen.
  const [idsToDiscard, setIdsToDiscard] = useState(actionIds);
  const [isConfirming, setIsConfirming] = useState(false);
  const isPhoto = subject === 'photo';
  const discardLabel = isPhoto ? t('common:delete') : t('discard');
  const title = isPhoto
    ? t('photosFailed', { count: actionIds.length })
    : t('reportFailed');
  const explanation = t(getReasonKey(reason));
  const liveRegionProps = useLiveRegion(title, explanation);

  return (
    <View style={styles.note}>
      <View {...liveRegionProps} style={styles.texts}>
        <IconLabel
          icon="alert-circle-outline"
          variant="smallStrong"
          color="error"
          label={title}
        />
        <AppText variant="small" color="textSecondary">
          {explanation}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {isRetryable(reason) && (
          <Button
            variant="text"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => retryActions(actionIds)}
          />
        )}
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={discardLabel}
          style={styles.discard}
          onPress={() => {
            setIdsToDiscard(actionIds);
            setIsConfirming(true);
          }}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title={
          isPhoto
            ? t('deletePhotosTitle', { count: idsToDiscard.length })
            : t('discardReportTitle')
        }
        message={t('discardMessage')}
        confirmLabel={discardLabel}
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          discardActions(idsToDiscard);
        }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ tones, spacing, radii }) => ({
  note: { borderRadius: radii.control, backgroundColor: tones.error.tint },
  texts: { gap: spacing.xs, padding: spacing.md, paddingBottom: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  discard: { paddingHorizontal: spacing.sm },
}));

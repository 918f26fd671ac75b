import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { ReportView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { PhotoStrip } from '../photos/PhotoStrip';
import { FailureNote } from '../sync/FailureNote';
import { PhotoFailureNotes } from '../sync/PhotoFailureNotes';
import { SEND_STATE_APPEARANCES } from '../sync/sendState';
import { AppText, Chip, Icon } from '../ui';
import { CATEGORY_ICONS } from './categoryIcons';

/** A submitted report with its photos and sent state. */
export function ReportSummary({
  report,
}: {
  report: ReportView;
}): ReactElement {
  const { t } = useTranslation(['reports', 'sync']);
  const { formatTimestamp } = useFormatter();
  const { clock } = useSession();
  const styles = useStyles();
  const { category, description, photos, uploadState, blockReason } = report;
  return (
    <View style={styles.report}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Icon name={CATEGORY_ICONS[category]} size="md" />
          <AppText variant="bodyStrong">{t(`category.${category}`)}</AppText>
        </View>
        <AppText variant="small" color="textMuted">
          {formatTimestamp(report.reportedAt, clock.getTime())}
        </AppText>
      </View>
      {description !== '' && (
        <AppText color="textSecondary">{description}</AppText>
      )}
      <View style={styles.row}>
        <Chip
          {...SEND_STATE_APPEARANCES[uploadState]}
          label={t(`sync:sendState.${uploadState}`)}
        />
        {report.urgent && (
          <Chip icon="alert-outline" tone="error" label={t('urgentChip')} />
        )}
      </View>
      {photos.length > 0 && (
        <PhotoStrip taskId={report.taskId} kind="report" photos={photos} />
      )}
      {blockReason !== null && (
        <FailureNote
          subject="report"
          reason={blockReason}
          actionIds={[report.id]}
        />
      )}
      <PhotoFailureNotes photos={photos} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  report: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));

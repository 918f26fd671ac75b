import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasReportDraft } from '../../hooks/useHasReportDraft';
import { useAppNavigation } from '../../navigation/hooks';
import { ListRow } from '../ui';

/** A ListGroup row that opens the problem report, and marks a draft as not sent. */
export function ReportProblemRow({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const hasDraft = useHasReportDraft(taskId);
  return (
    <ListRow
      isEmphasized
      icon="alert-outline"
      iconColor={hasDraft ? 'warning' : 'primary'}
      label={t('detail.reportProblem')}
      value={hasDraft ? t('send.heldBack') : undefined}
      valueColor="warning"
      onPress={() => navigation.navigate('ReportProblem', { taskId })}
    />
  );
}

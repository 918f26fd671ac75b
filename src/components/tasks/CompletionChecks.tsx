import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getChecklistProgress } from '../../domain/checklist';
import {
  countPhotos,
  getUncheckedRequiredItems,
  PHOTO_KINDS,
} from '../../domain/completion';
import { useHasReportDraft } from '../../hooks/useHasReportDraft';
import { useAppNavigation } from '../../navigation/hooks';
import type { TaskView } from '../../sync/tasks/taskView';
import { ListGroup, ListRow, SectionHeading } from '../ui';
import { ReportProblemRow } from './ReportProblemRow';

interface CheckRowProps {
  label: string;
  value: string;
  isMet: boolean;
  /** Opens the screen on which the check can be met. */
  onFix: () => void;
}

function CheckRow({ label, value, isMet, onFix }: CheckRowProps): ReactElement {
  return isMet ? (
    <ListRow
      icon="check-circle"
      iconColor="success"
      label={label}
      value={value}
    />
  ) : (
    <ListRow
      isEmphasized
      icon="alert-circle"
      iconColor="warning"
      label={label}
      value={value}
      valueColor="primary"
      onPress={onFix}
    />
  );
}

export function CompletionChecks({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useAppNavigation();
  const hasDraft = useHasReportDraft(task.id);
  const requiredItems = task.checklist.filter(item => item.required);
  const uncheckedItems = getUncheckedRequiredItems(task.checklist);

  function openChecklist(): void {
    navigation.navigate('Checklist', { taskId: task.id });
  }

  return (
    <>
      <ListGroup>
        {PHOTO_KINDS.map(kind => {
          const photoCount = countPhotos(task.photos, kind);
          return (
            <CheckRow
              key={kind}
              label={t(`confirm.${kind}`)}
              value={photoCount > 0 ? String(photoCount) : t('common:add')}
              isMet={photoCount > 0}
              onFix={() =>
                navigation.navigate('PhotoCapture', { taskId: task.id })
              }
            />
          );
        })}
        {requiredItems.length > 0 && (
          <CheckRow
            label={t('confirm.requiredItems')}
            value={t('common:countOfTotal', {
              ...getChecklistProgress(requiredItems),
            })}
            isMet={uncheckedItems.length === 0}
            onFix={openChecklist}
          />
        )}
        {hasDraft && <ReportProblemRow taskId={task.id} />}
      </ListGroup>
      {uncheckedItems.length > 0 && (
        <>
          <SectionHeading title={t('confirm.uncheckedItems')} />
          <ListGroup>
            {uncheckedItems.map(item => (
              <ListRow
                key={item.id}
                label={item.text}
                description={item.section}
                onPress={openChecklist}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

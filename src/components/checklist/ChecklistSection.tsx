import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItem } from '../../api/generated';
import { useSession } from '../../context/SessionContext';
import { getChecklistProgress } from '../../domain/checklist';
import { useSaveErrorHandler } from '../../hooks/useSaveErrorHandler';
import { ReferencePhoto } from '../photos/ReferencePhoto';
import { ListGroup, ListRow, SectionHeading } from '../ui';

interface ChecklistRowProps {
  taskId: string;
  item: ChecklistItem;
  isEditable: boolean;
}

const ChecklistRow = memo(function ChecklistRowContent({
  taskId,
  item,
  isEditable,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation('checklist');
  const { commands } = useSession();
  const handleSaveError = useSaveErrorHandler('check_item');
  const isChecked = item.checkedAt !== null;

  function toggleItem(): void {
    commands.setItemChecked(taskId, item.id, !isChecked).catch(handleSaveError);
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      aria-disabled={!isEditable}
      icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      iconColor={isChecked && isEditable ? 'primary' : 'textMuted'}
      label={item.text}
      labelColor={isChecked ? 'textMuted' : 'text'}
      value={item.required ? t('required') : undefined}
      valueColor={isChecked ? 'textMuted' : 'warning'}
      hasChevron={false}
      onPress={isEditable ? toggleItem : undefined}
      trailing={
        item.referencePhotoDigest !== null && <ReferencePhoto item={item} />
      }
    />
  );
});

interface ChecklistSectionProps extends Omit<ChecklistRowProps, 'item'> {
  section: string;
  items: ChecklistItem[];
}

export function ChecklistSection({
  section,
  items,
  ...rowProps
}: ChecklistSectionProps): ReactElement {
  const { t } = useTranslation();
  const progress = t('countOfTotal', { ...getChecklistProgress(items) });
  return (
    <>
      <SectionHeading title={`${section} · ${progress}`} />
      <ListGroup>
        {items.map(item => (
          <ChecklistRow key={item.id} item={item} {...rowProps} />
        ))}
      </ListGroup>
    </>
  );
}

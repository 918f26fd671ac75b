import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskView } from '../../sync/tasks/taskView';
import { AppText, Card, CardHeader, IconLabel } from '../ui';
import { FactTiles } from './FactTiles';

export function LinenCard({ task }: { task: TaskView }): ReactElement | null {
  const { t } = useTranslation('tasks');
  const { beds, bedType, towelsPerGuest, extraNotes } =
    task.property.linenSettings ?? {};
  const hasSettings = [beds, bedType, towelsPerGuest, extraNotes].some(
    value => (value ?? '') !== '',
  );
  if (!hasSettings) {
    return null;
  }
  const towelCount = (towelsPerGuest ?? 0) * (task.guestCount ?? 0);

  return (
    <Card>
      <CardHeader icon="bed-outline" title={t('linen.title')} />
      <FactTiles
        facts={[
          { icon: 'bed-single-outline', label: t('linen.beds'), value: beds },
          {
            icon: 'bed-king-outline',
            label: t('linen.bedType'),
            value: bedType,
          },
          {
            icon: 'layers-outline',
            label: t('linen.towelsPerGuest'),
            value: towelsPerGuest,
          },
        ]}
      />
      {towelCount > 0 && (
        <IconLabel
          icon="layers-triple-outline"
          variant="smallStrong"
          color="text"
          label={t('linen.towelTotal', { count: towelCount })}
        />
      )}
      {extraNotes ? (
        <AppText color="textSecondary">{extraNotes}</AppText>
      ) : null}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/hooks';
import { CATEGORY_ICONS } from '../reports/categoryIcons';
import { ListGroup, ListRow, SectionHeading } from '../ui';

/** Reports that were started but not submitted. It is the only way to one whose task is finished or gone. */
export function DraftList(): ReactElement | null {
  const { t } = useTranslation(['sync', 'reports']);
  const { drafts, cache } = useSession();
  const navigation = useAppNavigation();
  const tasksById = useStore(cache, state => state.tasksById);
  const entries = Object.entries(useStore(drafts));
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('drafts')} />
      <ListGroup>
        {entries.map(([taskId, { category }]) => (
          <ListRow
            key={taskId}
            icon={category ? CATEGORY_ICONS[category] : 'alert-outline'}
            label={tasksById.get(taskId)?.property.name ?? t('removedTask')}
            description={
              category ? t(`reports:category.${category}`) : undefined
            }
            onPress={() => navigation.navigate('ReportProblem', { taskId })}
          />
        ))}
      </ListGroup>
    </>
  );
}

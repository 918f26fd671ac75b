import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskHistory } from '../../hooks/useTabTasks';
import { Banner, Button } from '../ui';
import { TaskListSkeleton } from './TaskSkeletons';

export function HistoryFooter({
  history,
}: {
  history: TaskHistory;
}): ReactElement | null {
  const { t } = useTranslation(['tasks', 'common']);

  if (history.isPending || history.isFetchingNextPage) {
    return <TaskListSkeleton rowCount={1} />;
  }
  if (history.isError) {
    const retryRequest = history.isFetchNextPageError
      ? history.fetchNextPage
      : history.refetch;
    return (
      <Banner
        icon="history"
        message={t('unreachable.history')}
        action={{
          label: t('common:retry'),
          onPress: () => void retryRequest(),
        }}
      />
    );
  }
  // Scrolling also loads the next page; the button serves screen readers.
  return history.hasNextPage ? (
    <Button
      variant="text"
      label={t('list.showOlder')}
      onPress={() => void history.fetchNextPage()}
    />
  ) : null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TaskTab } from '../../domain/taskTabs';
import { useDayStart } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigation/hooks';
import { createStyleHook, useTheme } from '../../theme';
import { AppText, IconButton } from '../ui';

interface TaskListHeaderProps {
  tab: TaskTab;
  taskCount: number;
}

export function TaskListHeader({
  tab,
  taskCount,
}: TaskListHeaderProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { formatDay } = useFormatter();
  const { isCompact } = useTheme();
  const navigation = useAppNavigation();
  const dayStart = useDayStart();
  const styles = useStyles();
  const captions: Record<TaskTab, string> = {
    today: formatDay(dayStart),
    upcoming:
      taskCount > 0
        ? t('list.taskCount', { count: taskCount })
        : t('list.fromTomorrow'),
    done: t('list.newestFirst'),
  };

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="small" color="textMuted">
          {captions[tab]}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
          {t(`common:tabs.${tab}`)}
        </AppText>
      </View>
      <IconButton
        icon="cog-outline"
        variant="outlined"
        label={t('common:settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
}));

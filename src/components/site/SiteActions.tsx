import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSiteLinks } from '../../hooks/useSiteLinks';
import type { TaskView } from '../../sync/tasks/taskView';
import { createStyleHook } from '../../theme';
import { AccessSheet } from './AccessSheet';
import { ActionTile, areTilesStacked } from './ActionTile';
import { CalendarTile } from './CalendarTile';

export function SiteActions({ task }: { task: TaskView }): ReactElement {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const { openDirections } = useSiteLinks();
  const [accessTaskId, setAccessTaskId] = useState<string | null>(null);
  const closeAccess = useCallback(() => setAccessTaskId(null), []);
  // The sheet is a native modal, so it would cover a screen that a notification opens.
  useFocusEffect(useCallback(() => closeAccess, [closeAccess]));

  return (
    <View>
      <View style={styles.tiles}>
        <ActionTile
          icon="key-variant"
          label={t('openAccess')}
          onPress={() => setAccessTaskId(task.id)}
        />
        <ActionTile
          icon="directions"
          label={t('directions')}
          onPress={() => openDirections(task.property)}
        />
        {task.status !== 'completed' && <CalendarTile task={task} />}
      </View>
      {accessTaskId === task.id && (
        <AccessSheet task={task} onClosed={closeAccess} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(theme => ({
  tiles: {
    flexDirection: areTilesStacked(theme) ? 'column' : 'row',
    gap: theme.spacing.sm,
  },
}));

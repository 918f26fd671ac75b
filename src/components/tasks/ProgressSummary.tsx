import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Progress } from '../../domain/taskTabs';
import { createStyleHook } from '../../theme';
import { AppText, ProgressBar } from '../ui';

/** "1 of 4 done" above a bar. `total` must be positive. */
export function ProgressSummary({ current, total }: Progress): ReactElement {
  const { t } = useTranslation('tasks');
  const styles = useStyles();
  const label = t('progress', { current, total });
  return (
    <View style={styles.summary}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar fraction={current / total} label={label} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.xs },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  /** Muted text at the end, such as "3 of 30". */
  value?: string;
  /** A text button at the end. Its touch target extends into the card's padding. */
  action?: ReactNode;
}

export function CardHeader({
  title,
  icon,
  value,
  action,
}: CardHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {icon && <Icon name={icon} size="md" color="primary" />}
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      {value !== undefined && (
        <AppText variant="small" color="textMuted">
          {value}
        </AppText>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
}));

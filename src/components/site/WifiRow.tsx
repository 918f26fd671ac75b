import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { AppText, Divider, Icon, type IconName } from '../ui';

interface WifiRowProps {
  icon: IconName;
  label: string;
  /** The value, shown under `label`. */
  children: ReactNode;
  trailing?: ReactNode;
  /** Shown under the row, at its full width. */
  footer?: ReactNode;
}

/** A ListGroup row whose value is more prominent than its label. */
export function WifiRow({
  icon,
  label,
  children,
  trailing,
  footer,
}: WifiRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Divider />
      <View style={styles.content}>
        <View style={styles.row}>
          <Icon name={icon} />
          <View accessible style={styles.texts}>
            <AppText variant="small" color="textMuted">
              {label}
            </AppText>
            {children}
          </View>
          {trailing}
        </View>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';

interface WrappingRowProps {
  /** Moves the last child to the end of the line. */
  isSpread?: boolean;
  children: ReactNode;
}

export function WrappingRow({
  isSpread = false,
  children,
}: WrappingRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSpread && styles.spread]}>{children}</View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between', columnGap: spacing.sm },
}));

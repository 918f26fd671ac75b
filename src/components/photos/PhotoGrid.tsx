import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';

interface PhotoGridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays its children out in columns of equal width. */
export function PhotoGrid({
  columnCount,
  children,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%` as const }];
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
}));

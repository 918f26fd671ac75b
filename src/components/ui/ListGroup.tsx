import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { Card } from './Card';

/** A card of rows. Each row draws the divider above it, and the card clips the first. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing, borderWidths }) => ({
  rows: { marginTop: -borderWidths.thin, paddingHorizontal: spacing.lg },
}));

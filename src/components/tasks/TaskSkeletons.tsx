import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { Card, Skeleton, SkeletonGroup } from '../ui';

function CardSkeleton(): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width="35%" />
        <Skeleton width="25%" />
      </View>
      <Skeleton width="65%" height={spacing.xl} />
      <Skeleton width="30%" />
    </Card>
  );
}

export function TaskListSkeleton({
  rowCount,
}: {
  rowCount: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <CardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

export function TaskDetailSkeleton(): ReactElement {
  const { spacing, sizes } = useTheme();
  const styles = useStyles();
  const tile = <Skeleton width="31%" height={sizes.row + spacing.lg} />;
  return (
    <SkeletonGroup>
      <Skeleton width="65%" height={spacing.xxl} />
      <Skeleton width="45%" />
      <CardSkeleton />
      <View style={styles.row}>
        {tile}
        {tile}
        {tile}
      </View>
      <CardSkeleton />
    </SkeletonGroup>
  );
}

const useStyles = createStyleHook(() => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
}));

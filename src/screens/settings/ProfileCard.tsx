import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Worker } from '../../api/generated';
import { AppText, Card } from '../../components/ui';
import { createStyleHook } from '../../theme';

function getInitials(displayName: string): string {
  const initials = displayName
    .normalize()
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function ProfileCard({ worker }: { worker: Worker }): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="primary" allowFontScaling={false}>
          {getInitials(worker.displayName)}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{worker.displayName}</AppText>
        <AppText variant="small" color="textMuted">
          {worker.email}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ tones, sizes, radii, isCompact }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    // In a compact layout the e-mail address needs the whole width.
    display: isCompact ? 'none' : 'flex',
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.primary.tint,
  },
  texts: { flex: 1 },
}));

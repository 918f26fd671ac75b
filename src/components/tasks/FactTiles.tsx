import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { AppText, Icon, type IconName } from '../ui';

interface Fact {
  icon: IconName;
  label: string;
  /** A fact without a value is left out. */
  value: string | number | null | undefined;
}

export function FactTiles({ facts }: { facts: Fact[] }): ReactElement | null {
  const styles = useStyles();
  const knownFacts = facts.filter(({ value }) => (value ?? '') !== '');
  if (knownFacts.length === 0) {
    return null;
  }
  return (
    <View style={styles.tiles}>
      {knownFacts.map(({ icon, label, value }) => (
        <View key={icon} accessible style={styles.tile}>
          <Icon name={icon} size="md" color="textMuted" />
          <View style={styles.texts}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii, isCompact }) => ({
  tiles: { flexDirection: isCompact ? 'column' : 'row', gap: spacing.sm },
  tile: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    ...(isCompact
      ? { flexDirection: 'row', alignItems: 'center', gap: spacing.md }
      : { flex: 1, gap: spacing.xs }),
  },
  texts: { flexShrink: 1 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { AppText, Icon, type IconName } from '../ui';

/** A longer value does not fit a third of a card's width. */
const MAX_COLUMN_VALUE_LENGTH = 8;

interface Fact {
  icon: IconName;
  label: string;
  /** A fact without a value is left out. */
  value: string | number | null | undefined;
}

export function FactTiles({ facts }: { facts: Fact[] }): ReactElement | null {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const knownFacts = facts.filter(({ value }) => (value ?? '') !== '');
  if (knownFacts.length === 0) {
    return null;
  }
  const isStacked =
    isCompact ||
    knownFacts.some(
      ({ value }) => String(value).length > MAX_COLUMN_VALUE_LENGTH,
    );

  return (
    <View style={[styles.tiles, !isStacked && styles.columns]}>
      {knownFacts.map(({ icon, label, value }) => (
        <View
          key={icon}
          accessible
          style={[styles.tile, isStacked ? styles.rowTile : styles.columnTile]}
        >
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

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  tiles: { gap: spacing.sm },
  columns: { flexDirection: 'row' },
  tile: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  columnTile: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
  rowTile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flexShrink: 1 },
}));

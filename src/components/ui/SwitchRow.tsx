import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

/** The alpha byte of a #RRGGBBAA color: 40% opacity. */
const TRACK_ALPHA = '66';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A ListGroup row that toggles on a press anywhere. Screen readers get only the switch. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors, isExtraCompact } = useTheme();
  // Android's thumb is larger than its track, so a white one disappears on a card.
  const hasTintedThumb = value && Platform.OS !== 'ios';
  return (
    <ListRow
      {...rowProps}
      icon={isExtraCompact ? undefined : rowProps.icon}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.label}
          value={value}
          onValueChange={onValueChange}
          disabled={rowProps.isDisabled}
          trackColor={{
            false: colors.controlBorder,
            true: hasTintedThumb
              ? `${colors.primary}${TRACK_ALPHA}`
              : colors.primary,
          }}
          thumbColor={hasTintedThumb ? colors.primary : colors.onBrand}
        />
      }
    />
  );
}

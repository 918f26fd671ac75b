import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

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
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onValueChange}
          disabled={rowProps.isDisabled}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}

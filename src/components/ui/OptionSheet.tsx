import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Omit<ModalSheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  selectedValue: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

/** A sheet for choosing one of a few options. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map(({ value, label, description }) => {
            const isSelected = value === selectedValue;
            return (
              <ListRow
                key={String(value)}
                role="radio"
                aria-checked={isSelected}
                label={label}
                description={description}
                isEmphasized={isSelected}
                icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                iconColor={isSelected ? 'primary' : 'textMuted'}
                hasChevron={false}
                onPress={() => {
                  sheetProps.onClose();
                  onSelect(value);
                }}
              />
            );
          })}
        </ListGroup>
      </View>
    </ModalSheet>
  );
}

import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { OptionRow } from '@/components/ui/OptionRow';
import type { RowTextProps } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';

export interface SelectOption<Value> extends RowTextProps {
  value: Value;
}

interface SelectRowProps<Value> extends RowTextProps {
  options: SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet with all of them. */
export function SelectRow<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <OptionRow {...rowProps} value={selectedOption?.title} onPress={() => setIsOpen(true)} />
      <Sheet edgeToEdge visible={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" style={styles.options}>
          {options.map(({ value, ...texts }) => (
            <ChoiceRow
              key={value}
              {...texts}
              checked={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  options: { paddingHorizontal: theme.spacing.xs },
}));

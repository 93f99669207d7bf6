import { View } from 'react-native';

import { ChipContent } from './Chip';
import { Select, type SelectProps } from './Select';

interface Props<Value extends string> extends SelectProps<Value> {
  /** While this is the value, the chip shows `label`. */
  defaultValue: Value;
}

export function SelectChip<Value extends string>({ defaultValue, ...selectProps }: Props<Value>) {
  const { label, options, value } = selectProps;
  const chosenOption = options.find((option) => option.value === value && value !== defaultValue);

  return (
    // The picker has no hitSlop, so padding inside it extends the touch target.
    <View className="-my-1.5">
      <Select {...selectProps}>
        <View className="py-1.5">
          <ChipContent
            label={chosenOption?.label ?? label}
            trailingIcon="chevron-down"
            isSelected={chosenOption !== undefined}
          />
        </View>
      </Select>
    </View>
  );
}

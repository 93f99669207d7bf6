import { Chip } from './Chip';
import type { OptionsProps } from './options';

/** One chip per option, to be placed in a `ChipRow`. */
export function OptionChips<Value>({ options, value, onChange }: OptionsProps<Value>) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

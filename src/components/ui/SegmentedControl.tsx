import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { OptionsProps } from './options';

/** For a screen's header. */
export function SegmentedControl<Value>({ options, value, onChange }: OptionsProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-field bg-black/20 px-[3px]">
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const hasDivider = index > 0 && !isSelected && options[index - 1]?.value !== value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className="min-h-10 shrink grow items-center justify-center px-1 py-[5px] active:opacity-70"
          >
            {hasDivider && <View className="absolute inset-y-3 left-0 w-px bg-white/40" />}
            {isSelected && (
              <View className="absolute inset-x-0 inset-y-[3px] rounded-[9px] border border-inverse bg-surface" />
            )}
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'primary' : 'inverse'}
              maxFontSizeMultiplier={1.1}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

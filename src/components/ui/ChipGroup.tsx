import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Chips that wrap onto further lines. The vertical spacing leaves room for their `hitSlop`. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-1.5 gap-y-3 py-1.5">{children}</View>;
}

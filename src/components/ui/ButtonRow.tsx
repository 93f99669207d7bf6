import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Sets buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2 self-stretch">
      {Children.map(children, (button) =>
        button ? <View className="max-w-full grow">{button}</View> : null,
      )}
    </View>
  );
}

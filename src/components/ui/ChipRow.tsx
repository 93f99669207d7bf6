import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

/** One line of chips that scrolls to the screen's edges. Its parent has 16 dp side padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4 py-1.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const END_PADDING = 28;

/** FlashList with the app's keyboard behaviour and room for the bars below it. */
export function VirtualList<Item>(listProps: FlashListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList otherwise holds the first visible row in place, hiding a new row above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + END_PADDING }}
      {...listProps}
    />
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The text's share of the row at the default font size. */
const MIN_TEXT_PERCENT = 45;

interface Props extends PropsWithChildren {
  value?: ReactNode;
  /** The cap on the font scale of the children. */
  maxFontScale?: number;
}

/** A row's text and its value, which moves below the text when the row is too narrow for both. */
export function RowContent({ value, maxFontScale = 2, children }: Props) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="flex-1" style={{ minWidth: `${MIN_TEXT_PERCENT * fontScale}%` }}>
        {children}
      </View>
      {value ? <View className="max-w-full items-end">{value}</View> : null}
    </View>
  );
}

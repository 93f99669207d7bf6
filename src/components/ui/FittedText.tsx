import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { TYPE_SCALE, type TextColor } from '../../theme/tokens';

/** Upper bounds for the advance widths of Inter Bold, in em. */
const SEPARATOR_WIDTH = 0.34;
const DIGIT_WIDTH = 0.7;
const MAX_FONT_SCALE = 1.3;

interface Props {
  text: string;
  variant: keyof typeof TYPE_SCALE;
  color?: TextColor;
  align?: 'left' | 'center';
}

/**
 * A bold figure on one line, as wide as its parent, which shrinks until every digit shows.
 * The size is calculated because `adjustsFontSizeToFit` needs `numberOfLines`, which can truncate.
 */
export function FittedText({ text, variant, color, align = 'left' }: Props) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);

  const separatorCount = text.match(/[,. ]/g)?.length ?? 0;
  const widthInEm = separatorCount * SEPARATOR_WIDTH + (text.length - separatorCount) * DIGIT_WIDTH;
  const fontSize = Math.min(TYPE_SCALE[variant].fontSize * fontScale, width / widthInEm);

  return (
    <View
      className="self-stretch"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      <AppText
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: Math.floor(fontSize),
          lineHeight: TYPE_SCALE[variant].lineHeight * fontScale,
          textAlign: align,
        }}
      >
        {text}
      </AppText>
    </View>
  );
}

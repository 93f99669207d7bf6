import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { RowContent } from './RowContent';
import type { TextColor } from '../../theme/tokens';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

const COMPACT_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
const MAX_LINE_COUNT = 4;

/** Above this scale, a name of 14 letters is wider than a row at 320 dp and breaks mid-word. */
export const MAX_TITLE_FONT_SCALE = 1.5;
export const MAX_SUBTITLE_FONT_SCALE = 1.75;

interface Props {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Figures and badges. They move below the title when the row is too narrow for both. */
  value?: ReactNode;
  /** A chevron or control that stays at the end of the row. */
  trailing?: ReactNode;
  /** Limits the row's height, for one that does not scroll. */
  isCompact?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props) {
  const { title, subtitle, titleColor, leading, value, trailing, isCompact, onPress } = props;
  const { fontScale } = useWindowDimensions();
  const textLimits = isCompact ? COMPACT_TEXT_PROPS : undefined;
  // A larger font needs more lines for the same words.
  const maxLineCount = Math.ceil(MAX_LINE_COUNT * fontScale);
  const content = (
    <>
      {leading}
      <RowContent value={value} maxFontScale={textLimits?.maxFontSizeMultiplier}>
        <AppText
          weight="semibold"
          color={titleColor}
          numberOfLines={maxLineCount}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          {...textLimits}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="hint"
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}
            {...textLimits}
          >
            {subtitle}
          </AppText>
        ) : null}
      </RowContent>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { TextColor } from '../../theme/tokens';

const ROW_CLASS_NAME = 'min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5';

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
  const textLimits = isCompact ? { numberOfLines: 1, maxFontSizeMultiplier: 1.2 } : {};
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-w-[45%] flex-1">
          <AppText weight="semibold" color={titleColor} numberOfLines={2} {...textLimits}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="hint" numberOfLines={3} {...textLimits}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? <View className="max-w-full items-end">{value}</View> : null}
      </View>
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

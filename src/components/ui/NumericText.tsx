import { AppText, type AppTextProps } from './AppText';

/** A figure in a list: tabular numerals, and a font scale at which the longest still fits. */
export function NumericText(textProps: Omit<AppTextProps, 'style'>) {
  return (
    <AppText
      weight="semibold"
      maxFontSizeMultiplier={1.3}
      style={{ fontVariant: ['tabular-nums'] }}
      {...textProps}
    />
  );
}

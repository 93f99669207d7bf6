import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants/lite';

const getTextClassName = tv({
  variants: {
    variant: {
      amount: 'text-amount',
      figure: 'text-figure',
      title: 'text-title',
      heading: 'text-heading',
      body: 'text-body',
      small: 'text-small',
      caption: 'text-caption',
    },
    weight: {
      regular: 'font-regular',
      medium: 'font-medium',
      semibold: 'font-semibold',
      bold: 'font-bold',
    },
    color: {
      primary: 'text-primary',
      secondary: 'text-secondary',
      hint: 'text-hint',
      inverse: 'text-inverse',
      brand: 'text-brand',
      positive: 'text-positive',
      negative: 'text-negative',
      warning: 'text-warning',
    },
  },
  defaultVariants: { variant: 'body', weight: 'regular', color: 'primary' },
});

/** Small text doubles, and larger text grows less, as in Android 14's nonlinear font scaling. */
const MAX_FONT_SCALES = {
  amount: 1.3,
  figure: 1.3,
  title: 1.5,
  heading: 1.6,
  body: 1.75,
  small: 2,
  caption: 2,
};

export type AppTextProps = TextProps & VariantProps<typeof getTextClassName>;

/** `className` is for layout. Size, weight and colour have their own props. */
export function AppText({ variant, weight, color, className, ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant ?? 'body']}
      {...textProps}
      className={getTextClassName({ variant, weight, color, className })}
    />
  );
}

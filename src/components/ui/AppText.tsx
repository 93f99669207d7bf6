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

export type AppTextProps = TextProps & VariantProps<typeof getTextClassName>;

/** `className` is for layout. Size, weight and colour have their own props. */
export function AppText({ variant, weight, color, className, ...textProps }: AppTextProps) {
  return (
    <Text {...textProps} className={getTextClassName({ variant, weight, color, className })} />
  );
}

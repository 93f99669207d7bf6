import type { Tone } from '../../theme/tokens';

/** Written out in full, because Tailwind only compiles class names that it finds in the source. */
export const TINT_CLASS_NAMES: Record<Tone, string> = {
  brand: 'bg-brand-tint',
  positive: 'bg-positive-tint',
  negative: 'bg-negative-tint',
  warning: 'bg-warning-tint',
};

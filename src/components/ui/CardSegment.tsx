import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';

import { Divider } from './Divider';

// Both states set each radius, because a recycled cell keeps the view of another row.
const getSegmentClassName = tv({
  base: 'mx-4 border-x border-border bg-surface',
  variants: {
    isFirst: { true: 'rounded-t-card border-t', false: 'rounded-t-none border-t-0' },
    // FlashList can place a cell one pixel early, and the margin keeps it off the bottom border.
    isLast: { true: 'mb-0.5 rounded-b-card border-b', false: 'mb-0 rounded-b-none border-b-0' },
  },
});

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list, drawn so that consecutive rows form a card. */
export function CardSegment({ isFirst, isLast, children }: Props) {
  return (
    <View className={getSegmentClassName({ isFirst, isLast })}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

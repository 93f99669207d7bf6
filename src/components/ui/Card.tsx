import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '../../theme/tokens';

interface Props extends Omit<ViewProps, 'style'> {
  /** Extends the card to the screen's edges. Its parent has 16 dp side padding. */
  isFullWidth?: boolean;
}

export function Card({ isFullWidth = false, className = '', ...viewProps }: Props) {
  const shapeClassName = isFullWidth ? '-mx-4' : 'rounded-card';
  return (
    <View
      {...viewProps}
      className={`bg-surface ${shapeClassName} ${className}`}
      style={SHADOWS.card}
    />
  );
}

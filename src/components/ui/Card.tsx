import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '../../theme/tokens';

export function Card({ className = '', ...viewProps }: Omit<ViewProps, 'style'>) {
  return (
    <View {...viewProps} className={`rounded-card bg-surface ${className}`} style={SHADOWS.card} />
  );
}

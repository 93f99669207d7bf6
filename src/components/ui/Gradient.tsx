import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../providers/ThemeProvider';
import type { GradientName } from '../../theme/tokens';

interface Props extends ViewProps {
  name: GradientName;
}

/** A view with a diagonal gradient behind its children. */
export function Gradient({ name, className = '', children, ...viewProps }: Props) {
  const { gradients } = useTheme();
  return (
    <View {...viewProps} className={`overflow-hidden ${className}`}>
      <LinearGradient
        colors={gradients[name]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

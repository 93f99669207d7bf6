import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { TextColor } from '../../theme/tokens';

interface Props {
  label: string;
  /** A string is shown as the row's value. Anything else is rendered as it is. */
  children: ReactNode;
  color?: TextColor;
}

export function DetailRow({ label, children, color }: Props) {
  const isText = typeof children === 'string';
  return (
    <View
      className={`min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-4 px-3.5 ${isText ? 'py-2.5' : 'py-1.5'}`}
    >
      <AppText variant="small" color="secondary">
        {label}
      </AppText>
      {isText ? (
        <AppText variant="small" weight="semibold" color={color} className="shrink">
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

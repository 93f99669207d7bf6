import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className={`flex-row items-center gap-3 ${action ? '-my-2.5' : 'mt-1'}`}>
      <AppText role="heading" weight="semibold" className={`flex-1 ${action ? 'py-2.5' : ''}`}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

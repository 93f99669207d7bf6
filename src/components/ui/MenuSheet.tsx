import { View } from 'react-native';

import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import type { Tone } from '../../theme/tokens';

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: Props) {
  return (
    <Sheet title={title}>
      <View className="-mx-3.5">
        {items.map((item) => (
          <MenuRow
            key={item.title}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

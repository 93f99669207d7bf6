import { Pressable, View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { Tone } from '../../theme/tokens';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function ToggleRow({ icon, tone, title, subtitle, value, onChange }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
      className="active:opacity-60"
    >
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            className={`w-12 rounded-full p-[3px] ${value ? 'items-end bg-brand' : 'items-start bg-hint'}`}
          >
            <View className="h-[22px] w-[22px] rounded-full bg-surface" />
          </View>
        }
      />
    </Pressable>
  );
}

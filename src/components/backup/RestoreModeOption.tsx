import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { RestoreMode } from '../../domain/backup/restore';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const ICONS = {
  merge: { icon: 'git-merge', tone: 'brand' },
  replace: { icon: 'swap-horizontal', tone: 'negative' },
} as const;

interface Props {
  mode: RestoreMode;
  detail: string;
  selectedMode: RestoreMode;
  onSelect: (mode: RestoreMode) => void;
}

export function RestoreModeOption({ mode, detail, selectedMode, onSelect }: Props) {
  const { t } = useTranslation();
  const isSelected = mode === selectedMode;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(mode)}
      className={`flex-row items-center gap-3 rounded-card border p-3 active:opacity-70 ${isSelected ? 'border-brand bg-brand-tint' : 'border-border bg-surface'}`}
    >
      <IconTile {...ICONS[mode]} />
      <View className="flex-1">
        <AppText weight="semibold">{t(`restore.modes.${mode}`)}</AppText>
        <AppText variant="small" color="secondary">
          {detail}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'brand' : 'hint'}
        size={24}
      />
    </Pressable>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { THEME_PREFERENCES } from '../../domain/settings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSetting } from '../../providers/SettingsProvider';
import { ChipGroup } from '../ui/ChipGroup';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { OptionChips } from '../ui/OptionChips';
import { createOptions } from '../ui/options';

export function ThemeSetting() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <View>
      <ListRow leading={<IconTile icon="contrast" />} title={t('settings.theme')} />
      <View role="radiogroup" className="-mt-1.5 px-3.5 pb-2">
        <ChipGroup>
          <OptionChips
            options={createOptions(THEME_PREFERENCES, (theme) => t(`settings.themes.${theme}`))}
            value={useSetting('theme')}
            onChange={(theme) => updateSettings({ theme })}
          />
        </ChipGroup>
      </View>
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../domain/languages';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSetting } from '../../providers/SettingsProvider';
import { MenuRow } from '../ui/MenuRow';
import { createOptions } from '../ui/options';
import { Select } from '../ui/Select';

export function LanguageSetting() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Select
      label={t('settings.language')}
      options={createOptions(LANGUAGES, (lng) => t('language.name', { lng }))}
      value={useSetting('language') ?? 'en'}
      onChange={(language) => updateSettings({ language })}
    >
      <MenuRow icon="language" title={t('settings.language')} subtitle={t('language.name')} />
    </Select>
  );
}

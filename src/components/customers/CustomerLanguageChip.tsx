import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGES, type Language } from '../../domain/languages';
import { ChipContent } from '../ui/Chip';
import { createOptions } from '../ui/options';
import { Select } from '../ui/Select';

interface Props {
  value: Language;
  onChange: (language: Language) => void;
}

export function CustomerLanguageChip({ value, onChange }: Props) {
  const { t } = useTranslation();
  const getLanguageName = (lng: Language) => t('language.name', { lng });
  return (
    <Select
      label={t('customers.language')}
      options={createOptions(LANGUAGES, getLanguageName)}
      value={value}
      onChange={onChange}
    >
      <View className="py-1.5">
        <ChipContent icon="language" label={getLanguageName(value)} trailingIcon="chevron-down" />
      </View>
    </Select>
  );
}

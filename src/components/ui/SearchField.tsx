import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** For a screen's header. Its font scale is capped, so that the whole placeholder shows. */
export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.2}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <View className="-mr-3">
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

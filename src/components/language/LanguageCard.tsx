import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Language } from '../../domain/languages';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface Props {
  language: Language;
  isPhoneLanguage: boolean;
  onPress: () => void;
}

/** Written wholly in the language that it offers. */
export function LanguageCard({ language, isPhoneLanguage, onPress }: Props) {
  const t = useTranslation().i18n.getFixedT(language);
  const name = t('language.name');
  const borderClassName = isPhoneLanguage ? 'border-brand' : 'border-surface';

  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-60">
      <Card className={`flex-row items-center gap-3 border px-3.5 py-2.5 ${borderClassName}`}>
        <Avatar initials={name.slice(0, 2)} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText weight="semibold">{name}</AppText>
            {isPhoneLanguage && <Badge tone="brand" label={t('language.phoneLanguage')} />}
          </View>
          <AppText variant="caption" color="hint">
            {t('language.greeting')}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="hint" size={16} />
      </Card>
    </Pressable>
  );
}

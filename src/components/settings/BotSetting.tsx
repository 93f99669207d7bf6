import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsBotLinked } from '../../hooks/botQueries';
import { MenuRow } from '../ui/MenuRow';

export function BotSetting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: isLinked } = useIsBotLinked();
  return (
    <MenuRow
      icon="logo-whatsapp"
      tone="positive"
      title={t('bot.title')}
      subtitle={t(isLinked ? 'bot.linked' : 'bot.notLinked')}
      onPress={() => navigation.navigate('Bot')}
    />
  );
}

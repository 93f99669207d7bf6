import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { EmptyMessage } from '../ui/EmptyView';
import { Icon, type IconName } from '../ui/Icon';

/** Says how a debt is sent, above a sample chat message. */
export function BotIntroduction({ title, icon }: { title: string; icon?: IconName }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3">
      <EmptyMessage icon={icon} tone="positive" title={title} message={t('bot.instructions')} />
      <View className="flex-row items-end gap-2 rounded-card rounded-br-none bg-positive-tint px-3.5 py-2">
        <AppText weight="medium" className="shrink">
          {t('bot.sampleMessage')}
        </AppText>
        <Icon name="checkmark-done" color="brand" size={16} />
      </View>
    </View>
  );
}

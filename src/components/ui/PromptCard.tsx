import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { TextButton } from './TextButton';

export interface Prompt {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  onDismiss: () => void;
}

/** A suggestion that the merchant can act on or dismiss. */
export function PromptCard({ icon, title, message, actionLabel, onAction, onDismiss }: Prompt) {
  const { t } = useTranslation();
  return (
    <Card className="px-3.5 pt-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {message}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-5">
        <TextButton label={t('common.notNow')} color="secondary" onPress={onDismiss} />
        <TextButton label={actionLabel} onPress={onAction} />
      </View>
    </Card>
  );
}

import { Pressable, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  title: string;
  actionLabel: string;
  actionIcon: IconName;
  onAction: () => Promise<void>;
}

/** Says why notifications cannot arrive. A press runs the action that corrects it. */
export function WarningButton({ title, actionLabel, actionIcon, onAction }: Props) {
  const { run: runAction } = useAction(() => onAction());
  return (
    <Pressable
      role="button"
      onPress={() => runAction()}
      className="flex-row items-center gap-3 rounded-card bg-warning-tint px-3.5 py-3 active:opacity-70"
    >
      <Icon name="notifications-off" color="warning" />
      <View className="flex-1">
        <AppText variant="small" weight="semibold" color="warning">
          {title}
        </AppText>
        <AppText variant="small" color="warning">
          {actionLabel}
        </AppText>
      </View>
      <Icon name={actionIcon} color="warning" size={18} />
    </Pressable>
  );
}

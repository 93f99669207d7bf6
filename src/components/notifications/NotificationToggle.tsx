import { useTranslation } from 'react-i18next';

import type { NotificationKind } from '../../domain/notifications/target';
import { useAction } from '../../hooks/useAction';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import {
  useNotificationScheduler,
  useNotificationStatus,
} from '../../providers/NotificationsProvider';
import { useSetting } from '../../providers/SettingsProvider';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { ToggleRow } from '../ui/ToggleRow';

interface Props {
  kind: NotificationKind;
  icon: IconName;
  tone?: Tone;
}

export function NotificationToggle({ kind, icon, tone }: Props) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const permission = useNotificationStatus('permission');
  const { run: requestPermission } = useAction(useNotificationScheduler().requestPermission);

  function handleChange(isEnabled: boolean) {
    updateSettings({ [kind]: isEnabled });
    if (isEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <ToggleRow
      icon={icon}
      tone={tone}
      title={t(`notifications.${kind}.name`)}
      subtitle={t(`notifications.${kind}.description`)}
      value={useSetting(kind)}
      onChange={handleChange}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { NotificationToggle } from './NotificationToggle';
import { TimeSettingRow } from './TimeSettingRow';
import { delayPastQuietHours } from '../../domain/notifications/quietHours';
import { setTimeOfDay } from '../../domain/notifications/timeOfDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useSetting } from '../../providers/SettingsProvider';
import { useToday } from '../../providers/TodayProvider';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/ListCard';

export function ClosingBellCard() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isEnabled = useSetting('closingBell');
  const quietHours = { quietStart: useSetting('quietStart'), quietEnd: useSetting('quietEnd') };
  const chosenAt = setTimeOfDay(useToday(), useSetting('closingBellTime'));
  const fireAt = delayPastQuietHours(chosenAt, quietHours);

  return (
    <ListCard>
      <NotificationToggle kind="closingBell" icon="notifications" />
      {isEnabled && (
        <TimeSettingRow label={t('notifications.closingBell.time')} settingKey="closingBellTime" />
      )}
      {isEnabled && fireAt !== chosenAt && (
        <AppText aria-live="polite" variant="caption" color="secondary" className="px-3.5 py-2.5">
          {t('notifications.closingBell.delayNote', { time: formatTime(fireAt) })}
        </AppText>
      )}
    </ListCard>
  );
}

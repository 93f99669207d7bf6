import { useTranslation } from 'react-i18next';

import { NotificationToggle } from './NotificationToggle';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSetting } from '../../providers/SettingsProvider';
import { ChipContent } from '../ui/Chip';
import { DetailRow } from '../ui/DetailRow';
import { ListCard } from '../ui/ListCard';
import { Select } from '../ui/Select';

const DAY_COUNTS = [1, 2, 3, 4, 5, 7, 10, 14, 21, 30];

/** The day count stays when alerts are off, because it also decides who shows as late in the app. */
export function DebtAlertsCard() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const debtAlertDays = useSetting('debtAlertDays');
  const label = t('notifications.debtAlerts.lateAfter');
  const formatDayCount = (count: number) => t('notifications.debtAlerts.dayCount', { count });

  return (
    <ListCard>
      <NotificationToggle kind="debtAlerts" icon="time" tone="warning" />
      <Select
        label={label}
        options={DAY_COUNTS.map((count) => ({
          value: String(count),
          label: formatDayCount(count),
        }))}
        value={String(debtAlertDays)}
        onChange={(count) => updateSettings({ debtAlertDays: Number(count) })}
      >
        <DetailRow label={label}>
          <ChipContent label={formatDayCount(debtAlertDays)} trailingIcon="chevron-down" />
        </DetailRow>
      </Select>
    </ListCard>
  );
}

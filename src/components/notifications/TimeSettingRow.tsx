import { formatTimeOfDay, setTimeOfDay } from '../../domain/notifications/timeOfDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSetting } from '../../providers/SettingsProvider';
import { useToday } from '../../providers/TodayProvider';
import { DateChip } from '../ui/DateChip';
import { DetailRow } from '../ui/DetailRow';

interface Props {
  label: string;
  settingKey: 'closingBellTime' | 'quietStart' | 'quietEnd';
}

export function TimeSettingRow({ label, settingKey }: Props) {
  const { formatTime } = useFormatters();
  const updateSettings = useUpdateSettings();
  const value = setTimeOfDay(useToday(), useSetting(settingKey));

  return (
    <DetailRow label={label}>
      <DateChip
        title={label}
        label={formatTime(value)}
        request={{ mode: 'time', value }}
        onChange={(instant) => updateSettings({ [settingKey]: formatTimeOfDay(instant) })}
      />
    </DetailRow>
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDayRange, moveToDay } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../providers/runtime';
import { useToday } from '../../providers/TodayProvider';
import { DateChip } from '../ui/DateChip';

/** Edits the form's `occurredAt`, where null means the time of the save. It is never in the future. */
export function OccurredAtChips({ hasTime = false }: { hasTime?: boolean }) {
  const { t } = useTranslation();
  const { getCurrentTime } = useRuntime();
  const { formatDay, formatTime } = useFormatters();
  const today = useToday();
  const { field } = useController<{ occurredAt: number | null }>({ name: 'occurredAt' });
  const value = field.value ?? getCurrentTime();

  function setOccurredAt(instant: number) {
    field.onChange(Math.min(instant, getCurrentTime()));
  }

  function handleDayChange(day: number) {
    const isStillNow = field.value === null && day >= today;
    if (!isStillNow) setOccurredAt(moveToDay(value, day));
  }

  return (
    <>
      <DateChip
        title={t('entry.date')}
        label={formatDay(value)}
        isSelected={value < today}
        request={{ mode: 'date', value, maximum: getDayRange(today).end - 1 }}
        onChange={handleDayChange}
      />
      {hasTime && (
        <DateChip
          title={t('entry.time')}
          label={field.value === null ? t('dates.now') : formatTime(value)}
          request={{ mode: 'time', value }}
          onChange={(time) => setOccurredAt(moveToDay(time, value))}
        />
      )}
    </>
  );
}

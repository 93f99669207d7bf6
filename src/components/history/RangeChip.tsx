import { useTranslation } from 'react-i18next';

import { coversWholeDays, type DateRange } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { formatHourSpan } from '../../i18n/dateFormat';
import { Chip } from '../ui/Chip';

/** Names the days of `range`, or its hours when it came from a bar of a day's report. */
export function RangeChip({ range, onRemove }: { range: DateRange; onRemove: () => void }) {
  const { t } = useTranslation();
  const { formatDay, formatRange } = useFormatters();
  const label = coversWholeDays(range)
    ? formatRange(range)
    : t('dates.dayAndTime', { day: formatDay(range.start), time: formatHourSpan(t, range) });

  return (
    <Chip
      isSelected
      icon="calendar-outline"
      trailingIcon="close"
      label={label}
      accessibilityLabel={t('history.removeDates', { range: label })}
      onPress={onRemove}
    />
  );
}

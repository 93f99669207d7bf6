import { useTranslation } from 'react-i18next';

import {
  getDayRange,
  getLastDay,
  getPresetRange,
  RANGE_PRESETS,
  type DateRange,
} from '../../domain/dates';
import { useFirstOccurrence } from '../../hooks/transactionQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../providers/TodayProvider';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateChip } from '../ui/DateChip';
import { DetailRow } from '../ui/DetailRow';
import { ListCard } from '../ui/ListCard';

interface Props {
  /** Null means all dates. */
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
  /** Makes "First record" that customer's, instead of the ledger's. */
  customerId?: string;
}

/** Presets, and a first and last day. A day picked past the other end moves that end too. */
export function DateRangeFields({ range, onChange, customerId }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const { data: firstOccurredAt } = useFirstOccurrence(customerId);
  const firstDay = range?.start ?? firstOccurredAt ?? today;
  // The range of a current report ends after today, on a day that cannot be picked.
  const lastDay = range ? Math.min(getLastDay(range), today) : today;
  const maximum = getDayRange(today).end - 1;
  const presets = [
    ...RANGE_PRESETS.map((name) => ({ name, value: getPresetRange(name, today) })),
    { name: 'allDates', value: null } as const,
  ];

  return (
    <>
      <ChipGroup>
        {presets.map(({ name, value }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`dates.${name}`)}
            isSelected={value?.start === range?.start && lastDay === today}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipGroup>
      <ListCard isOutlined>
        <DetailRow label={t('dates.from')}>
          <DateChip
            title={t('dates.from')}
            label={range ? formatDay(firstDay) : t('dates.firstRecord')}
            request={{ mode: 'date', value: range?.start ?? today, maximum }}
            onChange={(day) => onChange(getDayRange(day, Math.max(day, lastDay)))}
          />
        </DetailRow>
        <DetailRow label={t('dates.to')}>
          <DateChip
            title={t('dates.to')}
            label={formatDay(lastDay)}
            request={{ mode: 'date', value: lastDay, maximum }}
            onChange={(day) => onChange(getDayRange(Math.min(day, firstDay), day))}
          />
        </DetailRow>
      </ListCard>
    </>
  );
}

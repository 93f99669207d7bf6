import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { DateChip } from './DateChip';
import { DetailRow } from './DetailRow';
import { ListCard } from './ListCard';
import {
  getDayRange,
  getLastDay,
  getPresetRange,
  RANGE_PRESETS,
  type DateRange,
} from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../providers/TodayProvider';

interface Props {
  /** Null means all dates. */
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

/** Presets, and a first and last day. A day picked past the other end moves that end too. */
export function DateRangeFields({ range, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  const firstDay = range?.start ?? today;
  const lastDay = range ? getLastDay(range) : today;
  const maximum = getDayRange(today).end - 1;
  const presets = [
    ...RANGE_PRESETS.map((name) => ({ name, value: getPresetRange(name, today) })),
    { name: 'allDates', value: null } as const,
  ];

  return (
    <>
      <ChipRow>
        {presets.map(({ name, value }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`dates.${name}`)}
            isSelected={value?.start === range?.start && value?.end === range?.end}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipRow>
      <ListCard>
        <DetailRow label={t('dates.from')}>
          <DateChip
            title={t('dates.from')}
            label={range ? formatDay(firstDay) : t('dates.firstRecord')}
            request={{ mode: 'date', value: firstDay, maximum }}
            onChange={(day) => onChange(getDayRange(day, Math.max(day, lastDay)))}
          />
        </DetailRow>
        <DetailRow label={t('dates.to')}>
          <DateChip
            title={t('dates.to')}
            label={formatDay(lastDay)}
            request={{ mode: 'date', value: Math.min(lastDay, today), maximum }}
            onChange={(day) => onChange(getDayRange(Math.min(day, firstDay), day))}
          />
        </DetailRow>
      </ListCard>
    </>
  );
}

import { addDays } from 'date-fns/addDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { useTranslation } from 'react-i18next';

import { formatIsoDate, parseIsoDate } from '../../domain/dates';
import { useToday } from '../../providers/TodayProvider';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { DateChip } from '../ui/DateChip';
import { Sheet } from '../ui/Sheet';

interface Props {
  dueDate: string | null;
  /** Receives null when the due date is removed. */
  onDone: (dueDate: string | null) => void;
}

export function DueDateSheet({ dueDate, onDone }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const shortcuts = [
    { label: t('dates.tomorrow'), day: addDays(today, 1) },
    { label: t('credit.inThreeDays'), day: addDays(today, 3) },
    { label: t('credit.inOneWeek'), day: addDays(today, 7) },
    { label: t('credit.endOfMonth'), day: lastDayOfMonth(today) },
  ];
  const initialDay = dueDate === null ? today : Math.max(today, parseIsoDate(dueDate));

  return (
    <Sheet title={t('credit.promisedDate')} message={t('credit.promisedDateMessage')}>
      <ChipGroup>
        {shortcuts.map(({ label, day }) => (
          <Chip key={label} label={label} onPress={() => onDone(formatIsoDate(day.getTime()))} />
        ))}
        <DateChip
          title={t('credit.anotherDay')}
          label={t('credit.anotherDay')}
          request={{ mode: 'date', value: initialDay, minimum: today }}
          onChange={(day) => onDone(formatIsoDate(day))}
        />
      </ChipGroup>
      {dueDate !== null && (
        <Button variant="outline" label={t('common.remove')} onPress={() => onDone(null)} />
      )}
    </Sheet>
  );
}

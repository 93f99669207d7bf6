import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from './DateRangeFields';
import type { DateRange } from '../../domain/dates';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface Props {
  initialRange: DateRange | null;
  onDone: (range: DateRange | null) => void;
}

export function DateRangeSheet({ initialRange, onDone }: Props) {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  return (
    <Sheet title={t('history.chooseDates')}>
      <DateRangeFields range={range} onChange={setRange} />
      <Button label={t('history.showRecords')} onPress={() => onDone(range)} />
    </Sheet>
  );
}

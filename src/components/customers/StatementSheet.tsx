import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerLanguageChip } from './CustomerLanguageChip';
import type { DateRange } from '../../domain/dates';
import type { Customer } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useCustomerLanguage } from '../../hooks/useCustomerLanguage';
import { useRuntime } from '../../providers/runtime';
import { readStatement } from '../../services/statements/readStatement';
import { shareStatement } from '../../services/statements/shareStatement';
import { DateRangeFields } from '../history/DateRangeFields';
import { Button } from '../ui/Button';
import { DetailRow } from '../ui/DetailRow';
import { ListCard } from '../ui/ListCard';
import { Sheet } from '../ui/Sheet';

export function StatementSheet({ customer, onDone }: { customer: Customer; onDone: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { language, changeLanguage, translateForCustomer } = useCustomerLanguage(customer);
  const [range, setRange] = useState<DateRange | null>(null);

  const { run: sharePdf, isRunning } = useAction(async () => {
    const statement = await readStatement(runtime, customer.id, range);
    await shareStatement(runtime, translateForCustomer, statement);
    onDone();
  });

  return (
    <Sheet
      title={t('statement.title')}
      message={t('statement.message', { name: customer.name })}
      footer={
        <Button
          icon="share-outline"
          label={t('statement.share')}
          isBusy={isRunning}
          onPress={sharePdf}
        />
      }
    >
      <DateRangeFields range={range} onChange={setRange} customerId={customer.id} />
      <ListCard isOutlined>
        <DetailRow label={t('settings.language')}>
          <CustomerLanguageChip value={language} onChange={changeLanguage} />
        </DetailRow>
      </ListCard>
    </Sheet>
  );
}

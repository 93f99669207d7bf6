import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { DueDateSheet } from './DueDateSheet';
import { parseIsoDate } from '../../domain/dates';
import { isOverdue } from '../../domain/overdue';
import type { Customer } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../providers/runtime';
import { useSetting } from '../../providers/SettingsProvider';
import { useToday } from '../../providers/TodayProvider';
import { saveDueDate } from '../../services/customers/saveCustomer';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { useOpenSheet } from '../ui/SheetProvider';

export function DueDateButton({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const { formatDay } = useFormatters();
  const isCustomerOverdue = isOverdue(customer, useSetting('debtAlertDays'), useToday());
  const { id, dueDate } = customer;

  const { run: editDueDate } = useAction(async () => {
    const result = await openSheet<string | null>((close) => (
      <DueDateSheet dueDate={dueDate} onDone={close} />
    ));
    if (result !== undefined) await saveDueDate(runtime, id, result);
  });

  return (
    <Pressable
      role="button"
      onPress={() => editDueDate()}
      className="min-h-12 max-w-[45%] items-start justify-center rounded-field bg-black/20 px-3 py-2 active:opacity-70"
    >
      <AppText variant="caption" weight="medium" color="inverse" maxFontSizeMultiplier={1.2}>
        {t('credit.promisedDate')}
      </AppText>
      <AppText variant="small" weight="semibold" color="inverse" maxFontSizeMultiplier={1.2}>
        {dueDate === null ? t('credit.setDate') : formatDay(parseIsoDate(dueDate))}
      </AppText>
      {isCustomerOverdue && <Badge tone="negative" label={t('customers.late')} />}
    </Pressable>
  );
}

import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DepositSheet } from './DepositSheet';
import { parseIsoDate } from '../../domain/dates';
import type { Deposit } from '../../domain/drafts';
import type { EntryFormValues } from '../../domain/entryForm';
import { formatNaira } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { DueDateSheet } from '../customers/DueDateSheet';
import { Chip } from '../ui/Chip';
import { useOpenSheet } from '../ui/SheetProvider';

/** The deposit and the due date of a new credit sale. */
export function CreditTermsChips() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const openSheet = useOpenSheet();
  const { control, clearErrors } = useFormContext<EntryFormValues>();
  const { field: deposit } = useController({ control, name: 'deposit' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });

  async function editDeposit() {
    const result = await openSheet<Deposit | null>((close) => (
      <DepositSheet deposit={deposit.value} onDone={close} />
    ));
    if (result === undefined) return;
    deposit.onChange(result);
    clearErrors('amount');
  }

  async function editDueDate() {
    const result = await openSheet<string | null>((close) => (
      <DueDateSheet dueDate={dueDate.value} onDone={close} />
    ));
    if (result !== undefined) dueDate.onChange(result);
  }

  return (
    <>
      <Chip
        icon="wallet-outline"
        label={
          deposit.value
            ? t('credit.paidNowAmount', { amount: formatNaira(deposit.value.amountKobo) })
            : t('credit.paidNow')
        }
        isSelected={deposit.value !== null}
        onPress={() => void editDeposit()}
      />
      <Chip
        icon="alarm-outline"
        label={
          dueDate.value
            ? t('credit.promisedFor', { day: formatDay(parseIsoDate(dueDate.value)) })
            : t('credit.promisedDate')
        }
        isSelected={dueDate.value !== null}
        onPress={() => void editDueDate()}
      />
    </>
  );
}

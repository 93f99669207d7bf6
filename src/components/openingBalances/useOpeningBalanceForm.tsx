import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NamesakeSheet } from './NamesakeSheet';
import { selectCustomersByName } from '../../database/customers';
import type { CustomerChoice } from '../../domain/drafts';
import {
  openingBalanceFormSchema,
  type OpeningBalanceDetails,
} from '../../domain/openingBalanceForm';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../providers/runtime';
import { saveOpeningBalance } from '../../services/ledger/saveOpeningBalance';
import { undoSave, type SaveResult } from '../../services/ledger/undoSave';
import { useOpenSheet } from '../ui/SheetProvider';

const BLANK_VALUES = { name: '', amount: '', phone: '' };

/** A form that clears itself and returns to its first field after each save. */
export function useOpeningBalanceForm() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const { showSuccess } = useFeedback();
  const [lastSave, setLastSave] = useState<SaveResult | null>(null);
  const form = useForm({
    defaultValues: BLANK_VALUES,
    resolver: zodResolver(openingBalanceFormSchema),
  });
  const { reset, setFocus } = form;

  // A reset inside the submit handler would leave the form submitted, validating each keystroke.
  useEffect(() => {
    if (lastSave === null) return;
    reset(BLANK_VALUES, { keepFieldsRef: true });
    setFocus('name');
  }, [lastSave, reset, setFocus]);

  /** A known name may be a line copied twice, so the merchant decides. Undefined cancels. */
  async function chooseCustomer(
    values: OpeningBalanceDetails,
  ): Promise<CustomerChoice | undefined> {
    const namesakes = await runtime.database.read((connection) =>
      selectCustomersByName(connection, values.name),
    );
    if (namesakes.length === 0) return { kind: 'new', name: values.name };
    return openSheet<CustomerChoice>((close) => (
      <NamesakeSheet values={values} namesakes={namesakes} onClose={close} />
    ));
  }

  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    const customer = await chooseCustomer(values);
    if (customer === undefined) return;
    const draft = { customer, amountKobo: values.amount, phone: values.phone };
    setLastSave(await saveOpeningBalance(runtime, draft));
    runtime.haptics.playEffect('success');
  });

  const { run: undoLastSave } = useAction(async () => {
    if (lastSave === null) return;
    await undoSave(runtime, lastSave);
    setLastSave(null);
    showSuccess(t('transaction.undone'));
    setFocus('name');
  });

  return { form, submit, isSubmitting, lastSave, undoLastSave };
}

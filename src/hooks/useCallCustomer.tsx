import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { PhoneSheet } from '../components/customers/PhoneSheet';
import { useOpenSheet } from '../components/ui/SheetProvider';
import { buildCallUrl } from '../device/contactUrls';
import { formatPhone } from '../domain/phone';
import type { Customer } from '../domain/records';
import { useRuntime } from '../providers/runtime';

/** Opens the dialer, after asking for the number when the customer has none. */
export function useCallCustomer(customer: Customer) {
  const { t } = useTranslation();
  const { links } = useRuntime();
  const openSheet = useOpenSheet();
  const { showErrorMessage } = useFeedback();

  return useAction(async () => {
    const phone =
      customer.phone ??
      (await openSheet<string>((close) => <PhoneSheet customer={customer} onSaved={close} />));
    if (phone === undefined) return;

    const isOpened = await links.openUrl(buildCallUrl(phone));
    if (!isOpened) showErrorMessage(t('reminder.callFailed', { phone: formatPhone(phone) }));
  });
}

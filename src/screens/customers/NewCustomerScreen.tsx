import { useTranslation } from 'react-i18next';

import { CustomerForm } from '../../components/customers/CustomerForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { CustomerDetails } from '../../domain/customerForm';
import { useFeedback } from '../../hooks/useFeedback';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { addCustomer } from '../../services/customers/saveCustomer';

export function NewCustomerScreen({ navigation, route }: StackScreenProps<'NewCustomer'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useFeedback();

  async function handleSave(details: CustomerDetails, markSaved: () => void) {
    const customerId = await addCustomer(runtime, details);
    markSaved();
    navigation.replace('CustomerDetail', { customerId });
    showSuccess(t('customers.added', { name: details.name }));
  }

  return (
    <Screen>
      <ScreenHeader title={t('customers.add')} onBack={navigation.goBack} />
      <CustomerForm defaultValues={{ name: route.params.name, phone: '' }} onSave={handleSave} />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { CustomerForm } from '../../components/customers/CustomerForm';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { CustomerDetails } from '../../domain/customerForm';
import { formatPhone } from '../../domain/phone';
import { useCustomer } from '../../hooks/customerQueries';
import { useCurrentQuery } from '../../hooks/useCurrentQuery';
import { useFeedback } from '../../hooks/useFeedback';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { editCustomer } from '../../services/customers/saveCustomer';

export function EditCustomerScreen({ navigation, route }: StackScreenProps<'EditCustomer'>) {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useFeedback();

  async function handleSave(details: CustomerDetails, markSaved: () => void) {
    await editCustomer(runtime, customerId, details);
    markSaved();
    navigation.goBack();
    showSuccess(t('common.changesSaved'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('customers.edit')} onBack={navigation.goBack} />
      <QueryView query={useCurrentQuery(useCustomer(customerId))}>
        {({ name, phone }) => (
          <CustomerForm
            customerId={customerId}
            defaultValues={{ name, phone: phone === null ? '' : formatPhone(phone) }}
            onSave={handleSave}
          />
        )}
      </QueryView>
    </Screen>
  );
}

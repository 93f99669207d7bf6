import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';
import { useSetting } from '../providers/SettingsProvider';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { EditCustomerScreen } from '../screens/customers/EditCustomerScreen';
import { NewCustomerScreen } from '../screens/customers/NewCustomerScreen';
import { NewEntryScreen } from '../screens/entry/NewEntryScreen';
import { NewSettlementScreen } from '../screens/entry/NewSettlementScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { EditTransactionScreen } from '../screens/transactions/EditTransactionScreen';
import { TransactionDetailScreen } from '../screens/transactions/TransactionDetailScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const language = useSetting('language');
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {language === null ? (
        <Stack.Screen name="Language" component={LanguageScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="NewEntry" component={NewEntryScreen} />
          <Stack.Screen name="NewSettlement" component={NewSettlementScreen} />
          <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
          <Stack.Screen name="EditTransaction" component={EditTransactionScreen} />
          <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
          <Stack.Screen name="NewCustomer" component={NewCustomerScreen} />
          <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

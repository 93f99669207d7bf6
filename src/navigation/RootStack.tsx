import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';
import { useFeedback } from '../hooks/useFeedback';
import { useSetting } from '../providers/SettingsProvider';
import { AccountScreen } from '../screens/account/AccountScreen';
import { BackupFileScreen } from '../screens/account/BackupFileScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { VerifyCodeScreen } from '../screens/account/VerifyCodeScreen';
import { BotScreen } from '../screens/bot/BotScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { EditCustomerScreen } from '../screens/customers/EditCustomerScreen';
import { MergeCustomerScreen } from '../screens/customers/MergeCustomerScreen';
import { NewCustomerScreen } from '../screens/customers/NewCustomerScreen';
import { OpeningBalancesScreen } from '../screens/customers/OpeningBalancesScreen';
import { NewEntryScreen } from '../screens/entry/NewEntryScreen';
import { NewSettlementScreen } from '../screens/entry/NewSettlementScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { ExportScreen } from '../screens/reports/ExportScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { ShopDetailsScreen } from '../screens/settings/ShopDetailsScreen';
import { DeletedRecordsScreen } from '../screens/transactions/DeletedRecordsScreen';
import { EditTransactionScreen } from '../screens/transactions/EditTransactionScreen';
import { TransactionDetailScreen } from '../screens/transactions/TransactionDetailScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const language = useSetting('language');
  const isMotionReduced = useReducedMotion();
  const { hideToast } = useFeedback();
  const routeCountRef = useRef(1);

  // A save's toast would put its Undo button on top of the next screen's keys and buttons.
  function hideToastOnPush(routeCount: number) {
    if (routeCount > routeCountRef.current) hideToast();
    routeCountRef.current = routeCount;
  }

  return (
    <Stack.Navigator
      screenListeners={{ state: ({ data }) => hideToastOnPush(data.state.routes.length) }}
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
          <Stack.Screen name="MergeCustomer" component={MergeCustomerScreen} />
          <Stack.Screen name="OpeningBalances" component={OpeningBalancesScreen} />
          <Stack.Screen name="DeletedRecords" component={DeletedRecordsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Bot" component={BotScreen} />
          <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="BackupFile" component={BackupFileScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

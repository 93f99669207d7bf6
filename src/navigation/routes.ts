import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CustomerFilter } from '../domain/customerFilters';
import type { DateRange } from '../domain/dates';
import type { EntryFormValues } from '../domain/entryForm';
import type { TransactionFilter } from '../domain/listing';
import type { PaymentMethod, TransactionSource } from '../domain/records';
import type { ReportPeriod } from '../domain/reports/periods';
import type { CredentialPurpose } from '../domain/signIn';
import type { SettlementKind } from '../domain/transactionKinds';

export type TabParamList = {
  Home: undefined;
  History: Omit<TransactionFilter, 'search'> | undefined;
  Customers: { filter: CustomerFilter } | undefined;
  /** `date` is any instant in the period. Without it, the period is the current one. */
  Reports: { period: ReportPeriod; date?: number } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Language: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewEntry: Pick<EntryFormValues, 'type'> & Partial<EntryFormValues>;
  /** Without `customerId`, the merchant first picks a customer who owes. */
  NewSettlement: {
    kind: SettlementKind;
    customerId?: string;
    amountKobo?: number;
    paymentMethod?: PaymentMethod;
    source?: TransactionSource;
  };
  TransactionDetail: { transactionId: string };
  EditTransaction: { transactionId: string };
  CustomerDetail: { customerId: string };
  NewCustomer: { name: string };
  EditCustomer: { customerId: string };
  MergeCustomer: { customerId: string };
  OpeningBalances: undefined;
  DeletedRecords: undefined;
  Export: { range: DateRange } | undefined;
  Bot: undefined;
  ShopDetails: undefined;
  Notifications: undefined;
  SignIn: { purpose: CredentialPurpose };
  VerifyCode: { purpose: CredentialPurpose; phone: string; resendAfterSeconds: number };
  Account: undefined;
  BackupFile: undefined;
};

export type StackScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

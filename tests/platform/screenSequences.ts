import { createI18n } from '../../src/i18n/createI18n';
import { undoSave } from '../../src/services/ledger/undoSave';
import { createFakeVoiceFiles } from '../fakes/audio';
import { createFakeNotifications } from '../fakes/notifications';
import { TEST_PHONE } from '../helpers/accountInteractions';
import { failNextCall } from '../helpers/apiFaults';
import { pressControl, typeText } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { createPendingPromise } from '../helpers/promises';
import { LINK_CODE } from '../helpers/testBot';
import { createSignedInPhone } from '../helpers/testPhone';
import { addSaleWithAudio } from '../helpers/voiceNotes';

const { t } = createI18n('yo');

async function seedLedger(ledger, voiceFiles) {
  await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addCreditSale('Bola', 900_00);
  await ledger.addCreditSale('Bola', 200_00, { customer: { kind: 'new', name: 'Bola' } });
  await ledger.addExpense(300_00, { category: 'transport' });
  await addSaleWithAudio({ ...ledger, voiceFiles });
  await undoSave(ledger, await ledger.addSale(100_00));
}

/** Starts the app in Yoruba, with records on the phone and a backup in the Google account. */
export async function launchInYoruba({ settings, dependencies }) {
  const otherPhone = await createSignedInPhone();
  await otherPhone.addSale(700_00);
  await otherPhone.backUp();
  const { server } = otherPhone;

  const voiceFiles = createFakeVoiceFiles();
  const { device } = await launchApp({
    seed: (ledger) => seedLedger(ledger, voiceFiles),
    settings: { language: 'yo', ...settings },
    dependencies: {
      api: { ...server.api, downloadRecords: createPendingPromise },
      datePicker: { kind: 'inline', Control: () => null },
      getLanguageCodes: () => ['yo'],
      notifications: createFakeNotifications({ permission: 'undetermined' }),
      voiceFiles,
      ...dependencies,
    },
  });
  return { device, server };
}

const pressByName = (name, role?) => () => pressControl(name, role);
const pressByKey = (key, role?) => pressByName(t(key), role);
const typeByKey = (key, text) => () => typeText(t(key), text);
const pressBack = pressByKey('common.back');
const closeSheet = pressByKey('common.close');
const openSettings = pressByKey('tabs.settings', 'tab');
const typeSmsCode = ({ server }) => typeText(t('signIn.codeLabel'), server.getSmsCode(TEST_PHONE));

/**
 * Each sequence runs in one launch of the app. A step is the name of a component, followed by the
 * actions that lead to it from the previous step.
 */
export const SCREEN_SEQUENCES = [
  { area: 'the first launch', settings: { language: null }, steps: [['LanguageScreen']] },
  {
    area: 'a locked app',
    settings: { appLock: true },
    dependencies: { screenLock: { verifyOwner: async () => 'refused' } },
    steps: [['UnlockPrompt']],
  },
  {
    area: 'a failed start',
    dependencies: { openSqlConnection: () => Promise.reject(new Error('SQLITE_CANTOPEN')) },
    steps: [['FailureScreen']],
  },
  {
    area: 'Home and the forms',
    steps: [
      ['HomeScreen'],
      ['HomeScreen', pressByKey('common.notNow')],
      ['PayerSheet', typeByKey('notes.label', 'Bola paid me 100'), pressByKey('notes.suggest')],
      ['NewSettlementScreen', closeSheet, pressByKey('ledger.actions.payment')],
      ['NewSettlementScreen', pressByName('Ada')],
      ['ToastHost', pressByKey('settlement.save.payment')],
      ['NewEntryScreen', pressBack, pressByKey('ledger.actions.sale')],
      ['NewEntryScreen', pressByKey('ledger.actions.expense', 'radio')],
      ['NewEntryScreen', pressByKey('ledger.actions.credit_sale', 'radio')],
      ['DepositSheet', pressByKey('credit.paidNow')],
      ['DueDateSheet', closeSheet, pressByKey('credit.promisedDate')],
      ['DatePickerSheet', pressByKey('credit.anotherDay')],
    ],
  },
  {
    area: 'History and Reports',
    steps: [
      ['ReportsScreen', pressByKey('tabs.reports', 'tab')],
      ['ExportScreen', pressByKey('reports.exportRecords')],
      ['HistoryScreen', pressBack, pressByKey('tabs.history', 'tab')],
      ['DateRangeSheet', pressByKey('history.chooseDates')],
      ['HistoryScreen', closeSheet, pressByKey('history.types.expense', 'radio')],
      ['NoMatchView', typeByKey('history.search', 'cement')],
      ['TransactionDetailScreen', pressByKey('common.showAll'), pressByName('Rice')],
      ['Sheet', pressByKey('common.delete')],
      ['EditTransactionScreen', closeSheet, pressByKey('common.edit')],
    ],
  },
  {
    area: 'Customers',
    steps: [
      ['CustomersScreen', pressByKey('tabs.customers', 'tab')],
      ['NewCustomerScreen', pressByKey('customers.add')],
      ['OpeningBalancesScreen', pressBack, pressByKey('openingBalances.title')],
      [
        'NamesakeSheet',
        typeByKey('customers.name', 'Ada'),
        typeByKey('openingBalances.amount', '500'),
        pressByKey('openingBalances.saveAndNext'),
      ],
      ['OpeningBalancesScreen', pressByName('Ada')],
    ],
  },
  {
    area: 'one customer',
    steps: [
      ['TransactionDetailScreen', pressByName('Ada')],
      ['CustomerDetailScreen', pressByName('Ada', 'link')],
      ['ReminderSheet', pressByKey('reminder.remind')],
      ['StatementSheet', closeSheet, pressByKey('statement.title')],
      ['PhoneSheet', closeSheet, pressByKey('reminder.call')],
      ['MenuSheet', closeSheet, pressByKey('common.more')],
      ['EditCustomerScreen', pressByKey('customers.edit')],
      [
        'MergeCustomerScreen',
        pressBack,
        pressByKey('common.more'),
        pressByKey('customerMerge.title'),
      ],
      ['MergeSheet', pressByName(/₦900/)],
    ],
  },
  {
    area: 'Settings',
    steps: [
      ['SettingsScreen', openSettings],
      ['ShopDetailsScreen', pressByKey('shop.title')],
      ['BackupFileScreen', pressBack, pressByKey('backupFile.title')],
      ['DeletedRecordsScreen', pressBack, pressByKey('deletedRecords.title')],
      ['AccountScreen', pressBack, pressByKey('account.title')],
      ['NotificationsScreen', pressBack, pressByKey('notifications.title')],
    ],
  },
  {
    area: 'a picker',
    platform: 'ios',
    steps: [['WheelSheet', openSettings, pressByKey('settings.language', 'combobox')]],
  },
  {
    area: 'sign-in and restore',
    steps: [
      ['SignInScreen', openSettings, pressByKey('backup.signIn')],
      [
        'VerifyCodeScreen',
        typeByKey('signIn.phoneLabel', TEST_PHONE),
        pressByKey('signIn.sendCode'),
      ],
      ['SettingsScreen', typeSmsCode],
      ['AccountScreen', pressByKey('account.title')],
      [
        'OtherOwnerSheet',
        pressByKey('account.signOut'),
        pressByKey('account.signOut'),
        pressByKey('backup.signIn'),
        pressByKey('signIn.google'),
      ],
      ['RestoreOfferSheet', pressByKey('restore.copy')],
      ['RestoreProgressSheet', pressByKey('restore.action')],
      ['SettingsScreen', pressByKey('restore.keepSelling')],
    ],
  },
  {
    area: 'the bot',
    steps: [
      ['BotScreen', openSettings, pressByKey('bot.title')],
      [
        'BotScreen',
        ({ device }) => failNextCall(device.api, 'listBotDebts'),
        typeByKey('bot.codeLabel', LINK_CODE),
        pressByKey('bot.link'),
      ],
      ['BotScreen', pressByKey('common.retry')],
      ['BotDebtSheet', pressByName(t('bot.options', { name: 'Bola' }))],
    ],
  },
];

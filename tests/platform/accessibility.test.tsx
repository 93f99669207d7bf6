import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import { CATALOGS } from '../../src/i18n/catalogs';
import { createI18n } from '../../src/i18n/createI18n';
import { listCatalogEntries } from '../helpers/catalogEntries';
import { openTab, pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

const { t } = createI18n('yo');

const listWords = (text) => text.replace(/{{.*?}}/g, '').match(/[\p{L}\p{M}]{2,}/gu) ?? [];
const KNOWN_WORDS = new Set([
  ...listCatalogEntries(CATALOGS.yo).flatMap(([, text]) => listWords(text)),
  'Ada',
]);

/** Each screen, as its tab and the buttons that lead to it. */
const SCREENS = {
  Home: ['tabs.home'],
  'Money Out': ['tabs.home', t('ledger.actions.expense')],
  'Credit sale': ['tabs.home', t('ledger.actions.credit_sale')],
  'Record payment': ['tabs.customers', 'Ada', t('ledger.actions.payment')],
  History: ['tabs.history'],
  'Transaction detail': ['tabs.history', 'Ada'],
  Customers: ['tabs.customers'],
  'Customer detail': ['tabs.customers', 'Ada'],
  'Customer menu': ['tabs.customers', 'Ada', t('common.more')],
  Reminder: ['tabs.customers', 'Ada', t('reminder.remind')],
  Statement: ['tabs.customers', 'Ada', t('statement.title')],
  'New customer': ['tabs.customers', t('customers.add')],
  'Old debts': ['tabs.customers', t('openingBalances.title')],
  Reports: ['tabs.reports'],
  Settings: ['tabs.settings'],
  'Sign in': ['tabs.settings', t('backup.signIn')],
  'Shop details': ['tabs.settings', t('shop.title')],
  Notifications: ['tabs.settings', t('notifications.title')],
  'WhatsApp bot': ['tabs.settings', t('bot.title')],
  Export: ['tabs.settings', t('csvExport.title')],
  'Backup file': ['tabs.settings', t('backupFile.title')],
  'Deleted records': ['tabs.settings', t('deletedRecords.title')],
  Account: ['tabs.settings', t('account.title')],
};

/** Lists the text inputs and pressables that a screen reader reaches. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'TextInput' || (type === 'View' && props.onClick),
  )
    .filter((element) => element.props.accessible !== false && !isHiddenFromAccessibility(element))
    .map((element) => ({
      role: element.type === 'TextInput' ? 'textbox' : element.props.role,
      label: element.props.accessibilityLabel ?? element.props['aria-label'] ?? readText(element),
    }));
}

function readText(element) {
  return within(element)
    .queryAllByText(/./)
    .flatMap((text) => text.children.filter((child) => typeof child === 'string'))
    .join(' ');
}

const isTranslated = (label) =>
  label !== '' && listWords(label).every((word) => KNOWN_WORDS.has(word));

it.each(Object.entries(SCREENS))(
  'gives every control on %s a role and a Yoruba label',
  async (_name, [tabKey, ...buttonLabels]) => {
    await launchApp({
      settings: { language: 'yo' },
      seed: (ledger) => ledger.addCreditSale('Ada', 3_000_00),
    });
    await openTab(t(tabKey));
    for (const label of buttonLabels) await pressControl(label);

    const controls = listControls();

    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, label }) => !role || !isTranslated(label))).toEqual([]);
  },
);

import { screen } from '@testing-library/react-native';

import { launchWithServer, signInByGoogle, signInByPhone } from '../helpers/accountInteractions';
import { failNextCall } from '../helpers/apiFaults';
import { launchLinkedBot } from '../helpers/botInteractions';
import { parseCsvFile } from '../helpers/csv';
import {
  getInlineError,
  getToast,
  openTab,
  pressControl,
  pressKeys,
  runAndFlush,
  saveAmount,
  selectOption,
  typeText,
} from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { openNotificationPreferences, pickTime } from '../helpers/notificationPreferences';
import { suggestNote } from '../helpers/suggestNote';
import { parseLocalTime } from '../helpers/time';
import { recordVoiceNote } from '../helpers/voiceInteractions';

async function takePaymentFromAda(digits) {
  await pressControl('Record payment');
  await pressControl('Ada');
  await pressKeys(digits);
  await pressControl('Save payment');
}

async function seedThreeTransactions(ledger) {
  await ledger.addSale(5_000_00);
  const { customerId } = await ledger.addCreditSale('Ada', 3_000_00);
  await ledger.addPayment(customerId, 1_000_00);
}

describe('check 1: daily totals', () => {
  it('shows In, Out and Net after a sale and an expense on a fresh install', async () => {
    await launchApp({ settings: { language: null } });
    await pressControl('English');

    await saveAmount('Money In', '5000');
    await saveAmount('Money Out', '1200');

    expect(screen.getByLabelText('In ₦5,000')).toBeVisible();
    expect(screen.getByLabelText('Out ₦1,200')).toBeVisible();
    expect(screen.getByLabelText('Net today ₦3,800')).toBeVisible();
  });
});

describe('check 2: credit sale', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('Credit sale');
    await pressKeys('3000');
    await typeText('Customer’s name', 'Ada');
    await pressControl('Save ₦3,000');
  });

  it('lists the new customer with the balance', async () => {
    await openTab('Customers');

    expect(screen.getByRole('button', { name: 'Ada' })).toHaveTextContent(/₦3,000/);
  });

  it('leaves In unchanged', () => {
    expect(screen.getByLabelText('In ₦0')).toBeVisible();
  });
});

describe('check 3: part payment', () => {
  beforeEach(async () => {
    await launchApp({ seed: (ledger) => ledger.addCreditSale('Ada', 3_000_00) });
    await takePaymentFromAda('1000');
  });

  it('shows the remaining balance on Customer detail', () => {
    expect(screen.getByLabelText('Owes you ₦2,000')).toBeVisible();
  });

  it('adds the payment to In', async () => {
    await pressControl('Back');

    expect(screen.getByLabelText('In ₦1,000')).toBeVisible();
  });
});

describe('check 4: overpayment', () => {
  it('refuses a payment above the balance', async () => {
    const { ledger } = await launchApp({ seed: (seeded) => seeded.addCreditSale('Ada', 2_000_00) });

    await takePaymentFromAda('2500');

    expect(getInlineError()).toHaveTextContent(/Amount is more than owed/);
    expect(getToast()).toHaveTextContent('Amount is more than owed');
    expect(await ledger.listTransactions({ type: 'payment' })).toEqual([]);
  });
});

describe('check 5: note parsing', () => {
  it('fills an empty form with a credit sale that is still unsaved', async () => {
    const { ledger } = await launchApp();
    await pressControl('Money In');

    await suggestNote('3 tins milk for Bola 4500');

    expect(screen.getByRole('radio', { name: 'Credit sale' })).toBeChecked();
    expect(screen.getByLabelText('Amount ₦4,500')).toBeVisible();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Customer’s name')).toHaveDisplayValue('Bola');
    expect(await ledger.listTransactions()).toEqual([]);
  });
});

describe('check 6: denied microphone', () => {
  it('shows a message, and saves the sale without audio', async () => {
    const { device, ledger } = await launchApp();
    device.microphone.hasPermission.mockResolvedValue(false);
    device.microphone.requestPermission.mockResolvedValue(false);
    await pressControl('Money In');
    await pressKeys('500');

    await recordVoiceNote(100);
    expect(getInlineError()).toHaveTextContent(/The microphone is not allowed/);
    await pressControl(/^Save/);

    expect(await ledger.listTransactions()).toMatchObject([{ amount: 500_00, voiceNoteId: null }]);
  });
});

describe('check 7: backup and restore', () => {
  it('brings back all 3 transactions and the same balances after a reinstall', async () => {
    const first = await launchWithServer(undefined, { seed: seedThreeTransactions });
    await signInByPhone(first.server);
    await pressControl('Back up now');
    expect(screen.getByText('Everything is backed up')).toBeVisible();
    screen.unmount();

    const second = await launchWithServer(first.server);
    await signInByPhone(first.server);
    expect(
      screen.getByText(/^Your backup from 9 Jan 2027.* 3 records and 1 customer\.$/),
    ).toBeVisible();
    await pressControl('Restore');

    expect(await second.ledger.listTransactions()).toEqual(await first.ledger.listTransactions());
    await openTab('Customers');
    expect(screen.getByRole('button', { name: /Ada/ })).toHaveTextContent(/₦2,000/);
  });
});

describe('check 8: offline backup', () => {
  it('shows the offline message, sends nothing and changes nothing', async () => {
    const { device, ledger } = await launchWithServer(undefined, { seed: seedThreeTransactions });
    const uploadRecords = jest.spyOn(device.api, 'uploadRecords');
    await signInByGoogle();
    const expectedTransactions = await ledger.listTransactions();
    await runAndFlush(() => device.network.setOffline(true));

    await pressControl('Back up now');

    expect(getToast()).toHaveTextContent("You're offline – try again later");
    expect(screen.getByText('4 changes are waiting for backup')).toBeVisible();
    expect(uploadRecords).not.toHaveBeenCalled();
    expect(await ledger.listTransactions()).toEqual(expectedTransactions);
  });
});

describe('check 9: language', () => {
  beforeEach(async () => {
    await launchApp({ seed: (ledger) => ledger.addCreditSale('Ada', 2_000_00) });
    await openTab('Settings');
    await selectOption('Language', 'Hausa');
  });

  it('shows Home in Hausa', async () => {
    await openTab('Gida');

    expect(screen.getByText('Asabar, 9 ga Janairu')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Kuɗin shiga' })).toBeVisible();
  });

  it('shows the overpayment toast in Hausa', async () => {
    await openTab('Gida');
    await pressControl('Biyan bashi');
    await pressControl('Ada');
    await pressKeys('2500');
    await pressControl('Ajiye biyan bashi');

    expect(getToast()).toHaveTextContent('Kuɗin ya fi bashin yawa');
  });

  it('shows the notification preferences in Hausa', async () => {
    await pressControl('Sanarwa');

    expect(screen.getByRole('switch', { name: 'Ƙararrawar tashi' })).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Sanarwar bashi' })).toBeVisible();
    expect(screen.getByRole('switch', { name: 'Rahoton mako' })).toBeVisible();
    expect(screen.getByText('Lokacin shiru')).toBeVisible();
  });
});

describe('check 10: bot import', () => {
  it('creates two credit sales with source bot', async () => {
    const { ledger } = await launchLinkedBot();

    await pressControl('Import 2 debts · ₦7,500');

    expect(getToast()).toHaveTextContent('2 debts imported');
    expect(await ledger.listTransactions()).toMatchObject([
      { type: 'credit_sale', source: 'bot', customerName: 'Bola', amount: 4_500_00 },
      { type: 'credit_sale', source: 'bot', customerName: 'Ada', amount: 3_000_00 },
    ]);
  });

  it('adds none when the bot serves the same debts again', async () => {
    const { device, ledger } = await launchLinkedBot();
    failNextCall(device.api, 'acknowledgeBotDebts');
    await pressControl('Import 2 debts · ₦7,500');

    await pressControl('Check for new debts');

    expect(screen.getByText('No debts waiting')).toBeVisible();
    expect(await ledger.listTransactions()).toHaveLength(2);
  });
});

describe('check 11: export', () => {
  it('offers today’s transactions to the share sheet as a header and one row each', async () => {
    const { device } = await launchApp({
      async seed(ledger) {
        await ledger.addSale(800_00, { occurredAt: parseLocalTime('2027-01-08 12:00') });
        await ledger.addSale(5_000_00, { occurredAt: parseLocalTime('2027-01-09 09:00') });
        await ledger.addExpense(1_200_00);
      },
    });

    await openTab('Settings');
    await pressControl('Export');
    await pressControl('Today', 'radio');
    await pressControl('Share file');

    const [file] = device.sharing.sharedFiles;
    expect(file).toMatchObject({ fileName: 'jarabook-2027-01-09.csv', mimeType: 'text/csv' });
    expect(parseCsvFile(file)).toMatchObject([
      { Date: '2027-01-09', Type: 'Sale', In: '5000.00' },
      { Date: '2027-01-09', Type: 'Expense', Out: '1200.00' },
    ]);
  });
});

describe('check 12: quiet hours', () => {
  it('schedules a 21:30 bell for 07:00', async () => {
    const { device } = await launchApp({ settings: { quietStart: '23:00', quietEnd: '05:00' } });
    await openNotificationPreferences();

    await pickTime(device, 'From', '21:00');
    await pickTime(device, 'To', '07:00');
    await pickTime(device, 'Time', '21:30');

    const [bell] = device.notifications.listPending('closingBell');
    expect(bell.fireAt).toBe(parseLocalTime('2027-01-10 07:00'));
    expect(screen.getByText(/so it will ring at 7:00.am/)).toBeVisible();
  });
});

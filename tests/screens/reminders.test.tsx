import { screen } from '@testing-library/react-native';

import { addCustomer } from '../../src/services/customers/saveCustomer';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';
import { openCustomer } from '../helpers/customers';
import {
  getInlineError,
  getToast,
  pressControl,
  selectOption,
  typeText,
} from '../helpers/interactions';

async function seed(ledger) {
  const profile = { name: 'Ngozi Provisions', phone: null, paymentInstructions: 'Opay 123' };
  await saveBusinessProfile(ledger, profile);
  const customerId = await addCustomer(ledger, { name: 'Ada', phone: '08012345678' });
  await ledger.addCreditSale('Ada', 17_000_00);
  await ledger.addPayment(customerId, 5_000_00);
  await ledger.addCreditSale('Bola', 500_00);
  await addCustomer(ledger, { name: 'Chidi', phone: null });
}

async function openReminder(name, settings = {}) {
  const { device } = await openCustomer(name, { seed, settings });
  await pressControl('Remind');
  return device;
}

const getMessage = () => screen.getByLabelText('Message').props.value;

describe('Remind', () => {
  it('writes the real figures while amounts are hidden', async () => {
    await openReminder('Ada', { hideAmounts: true });

    expect(getMessage()).toContain(
      'Thank you for the ₦5,000 today. Your balance at Ngozi Provisions is ₦12,000.',
    );
  });

  it('opens WhatsApp with the edited message', async () => {
    const { links } = await openReminder('Ada');
    await typeText('Message', 'Abeg pay');
    await pressControl('Send on WhatsApp');

    expect(links.openUrl.mock.calls).toEqual([
      ['whatsapp://send?phone=2348012345678&text=Abeg%20pay'],
    ]);
  });

  it('opens SMS with the firm message', async () => {
    const { links } = await openReminder('Ada');
    await pressControl('Firm', 'radio');
    await pressControl('Send by SMS');

    expect(links.openUrl.mock.lastCall[0]).toMatch(/^sms:\+2348012345678\?body=.*still%20owe/);
  });

  it('keeps an edit while the other tone is tried', async () => {
    await openReminder('Ada');
    await typeText('Message', 'Abeg pay');
    await pressControl('Firm', 'radio');
    await pressControl('Gentle', 'radio');

    expect(getMessage()).toBe('Abeg pay');
  });

  it('remembers the customer’s language', async () => {
    await openReminder('Ada');
    await selectOption('Customer’s language', 'Igbo');
    await pressControl('Close');
    await pressControl('Remind');

    expect(getMessage()).toMatch(/^Ehihie ọma Ada/);
  });

  it('opens the share sheet on a phone without WhatsApp', async () => {
    const { links, sharing } = await openReminder('Ada');
    const message = getMessage();
    links.openUrl.mockResolvedValue(false);
    await pressControl('Send on WhatsApp');

    expect(sharing.sharedTexts).toEqual([message]);
  });

  it('uses and saves a number typed on the spot', async () => {
    const { links } = await openReminder('Bola');
    await typeText('Phone number', '803 000 1122');
    await pressControl('Send on WhatsApp');

    expect(links.openUrl.mock.lastCall[0]).toContain('phone=2348030001122&');
    expect(screen.getByText('0803 000 1122')).toBeVisible();
  });

  it('refuses an incomplete number', async () => {
    const { links } = await openReminder('Bola');
    await typeText('Phone number', '0803');
    await pressControl('Send on WhatsApp');

    expect(getInlineError()).toHaveTextContent(/Check the phone number/);
    expect(links.openUrl).not.toHaveBeenCalled();
  });

  it('lets WhatsApp ask for the recipient when the number is left empty', async () => {
    const { links } = await openReminder('Bola');
    await pressControl('Send on WhatsApp');

    expect(links.openUrl.mock.lastCall[0]).toContain('whatsapp://send?text=');
  });

  it('is not offered for a customer who owes nothing', async () => {
    await openCustomer('Chidi', { seed });

    expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
  });
});

describe('Call', () => {
  it('opens the dialer', async () => {
    const { device } = await openCustomer('Ada', { seed });
    await pressControl('Call');

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:+2348012345678');
  });

  it('asks for a missing number first', async () => {
    const { device } = await openCustomer('Bola', { seed });
    await pressControl('Call');
    await typeText('Phone number', '0803 000 1122');
    await pressControl('Save and call');

    expect(device.links.openUrl.mock.calls).toEqual([['tel:+2348030001122']]);
  });

  it('shows the number on a device that cannot call', async () => {
    const { device } = await openCustomer('Ada', { seed });
    device.links.openUrl.mockResolvedValue(false);
    await pressControl('Call');

    expect(getToast()).toHaveTextContent(/The number is 0801 234 5678/);
  });
});

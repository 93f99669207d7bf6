import { selectBusinessProfile } from '../../src/database/businessProfile';
import { mergeCustomers } from '../../src/services/customers/mergeCustomers';
import { editCustomer, saveDueDate } from '../../src/services/customers/saveCustomer';
import { deleteTransaction } from '../../src/services/ledger/deletion';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';
import { saveOpeningBalance } from '../../src/services/ledger/saveOpeningBalance';
import { createSignedInPhone } from '../helpers/testPhone';

let phone;
let otherPhone;

async function copyThroughServer() {
  await phone.backUp();
  await otherPhone.restore();
}

async function copyThroughFile() {
  await otherPhone.restoreFile(await phone.saveFile());
}

describe.each([
  ['the server', copyThroughServer],
  ['a file', copyThroughFile],
])('a backup through %s', (_, copyLedger) => {
  let creditSaleId;
  let customerId;

  // Both phones start with Ada's debt, so a change arrives only if it updates the row's version.
  beforeEach(async () => {
    phone = await createSignedInPhone();
    otherPhone = await createSignedInPhone(phone.server);
    const fields = { dueDate: '2027-02-01' };
    ({ id: creditSaleId, customerId } = await phone.addCreditSale('Ada', 3_000_00, fields));
    await copyLedger();
  });

  it('carries a deposit', async () => {
    const deposit = { amountKobo: 4_000_00, paymentMethod: 'transfer' };
    await phone.addCreditSale('Ada', 10_000_00, { deposit });

    await copyLedger();

    expect(await otherPhone.getCustomer(customerId)).toMatchObject({ balance: 9_000_00 });
    expect(await otherPhone.getDayTotals()).toMatchObject({ inKobo: 4_000_00 });
  });

  it('carries an opening balance', async () => {
    const draft = { customer: { kind: 'new', name: 'Bola' }, amountKobo: 7_000_00, phone: null };
    const { transactionIds, customer } = await saveOpeningBalance(phone, draft);

    await copyLedger();

    expect(await otherPhone.getCustomer(customer.id)).toMatchObject({ balance: 7_000_00 });
    expect((await otherPhone.getTransaction(transactionIds[0])).source).toBe('opening_balance');
  });

  it('carries a write-off', async () => {
    await phone.addPayment(customerId, 1_000_00, { kind: 'write_off' });

    await copyLedger();

    expect(await otherPhone.getCustomer(customerId)).toMatchObject({ balance: 2_000_00 });
    expect(await otherPhone.getDayTotals()).toMatchObject({ inKobo: 0 });
  });

  it('carries a refund', async () => {
    await phone.addPayment(customerId, 1_000_00);
    await deleteTransaction(phone, creditSaleId);
    await phone.addPayment(customerId, 400_00, { kind: 'refund' });

    await copyLedger();

    expect(await otherPhone.getCustomer(customerId)).toMatchObject({ balance: -600_00 });
    expect(await otherPhone.getDayTotals()).toMatchObject({ outKobo: 400_00 });
  });

  it('carries a customer merge', async () => {
    const { customerId: sourceId } = await phone.addCreditSale('Ada Okafor', 2_000_00);
    await copyLedger();
    await mergeCustomers(phone, { sourceId, targetId: customerId });

    await copyLedger();

    expect(await otherPhone.getCustomer(customerId)).toMatchObject({ balance: 5_000_00 });
    expect((await otherPhone.getCustomer(sourceId)).deletedAt).toEqual(expect.any(Number));
  });

  it.each(['2027-03-15', null])('carries a due date changed to %s', async (dueDate) => {
    await saveDueDate(phone, customerId, dueDate);

    await copyLedger();

    expect(await otherPhone.getCustomer(customerId)).toMatchObject({ dueDate });
  });

  it('carries a customer’s language', async () => {
    await editCustomer(phone, customerId, { language: 'ig' });

    await copyLedger();

    expect(await otherPhone.getCustomer(customerId)).toMatchObject({ language: 'ig' });
  });

  it('carries edited shop details', async () => {
    await saveBusinessProfile(phone, { name: 'Ngozi', phone: null, paymentInstructions: 'Cash' });
    await copyLedger();
    const profile = { name: 'Ìyá Ọlá', phone: '+2348030001122', paymentInstructions: null };
    await saveBusinessProfile(phone, profile);

    await copyLedger();

    expect(await selectBusinessProfile(otherPhone.connection)).toMatchObject(profile);
  });
});

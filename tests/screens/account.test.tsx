import { screen } from '@testing-library/react-native';

import {
  launchWithServer,
  requestCode,
  signInByGoogle,
  signInByPhone,
  TEST_PHONE,
} from '../helpers/accountInteractions';
import { getToast, pressControl, typeText } from '../helpers/interactions';
import { createSignedInPhone } from '../helpers/testPhone';

async function openAccount() {
  const app = await launchWithServer(undefined, { seed: (ledger) => ledger.addSale(500_00) });
  await signInByGoogle();
  await pressControl('Account');
  return app;
}

it('adds a phone number to a Google account', async () => {
  const { server } = await openAccount();

  await pressControl('Add a phone number');
  await requestCode();
  await typeText('6-digit code', server.getSmsCode(TEST_PHONE));

  expect(screen.getByRole('button', { name: TEST_PHONE })).toHaveTextContent(/Change number/);
});

it('says when another account uses the Google account', async () => {
  const { server } = await launchWithServer();
  await createSignedInPhone(server);
  await signInByPhone(server);
  await pressControl('Account');

  await pressControl('Add Google');

  expect(getToast()).toHaveTextContent('Another account already uses that Google account');
});

it('signs out other phones', async () => {
  const otherPhone = await createSignedInPhone((await openAccount()).server);

  await pressControl('Sign out other phones');
  await pressControl('Sign out other phones');

  await expect(otherPhone.restore()).rejects.toMatchObject({ code: 'unauthorized' });
});

it('warns that a lost SIM can sign in again', async () => {
  await signInByPhone((await launchWithServer()).server);
  await pressControl('Account');

  await pressControl('Sign out other phones');

  expect(screen.getByText(/^Whoever has the SIM of 0803 000 1122/)).toBeVisible();
});

it('offers to sign out other phones after the number changes', async () => {
  const { server, device } = await launchWithServer();
  const signOutOthers = jest.spyOn(device.api, 'signOutOthers');
  await signInByPhone(server);
  await pressControl('Account');
  await pressControl(TEST_PHONE);
  await requestCode('0805 111 2233');
  await typeText('6-digit code', server.getSmsCode('0805 111 2233'));

  await pressControl('Sign out other phones');

  expect(signOutOthers).toHaveBeenCalledTimes(1);
});

it('warns about what is not backed up before it removes the records', async () => {
  const { ledger } = await openAccount();

  await pressControl('Remove my records from this phone');
  expect(screen.getByText('1 change is not backed up. It will be lost for good.')).toBeVisible();
  await pressControl('Remove records');

  expect(await ledger.listTransactions()).toEqual([]);
});

it('deletes the account and keeps the records', async () => {
  const { ledger } = await openAccount();

  await pressControl('Delete my account');
  await pressControl('Delete my account');

  expect(screen.getByRole('heading', { name: 'Not signed in' })).toBeVisible();
  expect(await ledger.listTransactions()).toHaveLength(1);
});

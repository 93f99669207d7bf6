import { screen } from '@testing-library/react-native';

import { selectBusinessProfile } from '../../src/database/businessProfile';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';
import { getInlineError, openTab, pressControl, typeText } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';

const PROFILE = { name: 'Ngozi', phone: '+2348030001122', paymentInstructions: 'Opay 123' };

let app;
beforeEach(async () => {
  app = await launchApp({ seed: (ledger) => saveBusinessProfile(ledger, PROFILE) });
  await openTab('Settings');
  await pressControl('Shop details');
});

it('shows the saved name on Home', async () => {
  await typeText('Shop name', ' Ngozi  Provisions ');
  await pressControl('Save');
  await openTab('Home');

  expect(screen.getByRole('heading', { name: 'Ngozi Provisions' })).toBeVisible();
});

it('removes a detail that is cleared and keeps the others', async () => {
  await typeText('Shop name', ' ');
  await pressControl('Save');

  expect(await selectBusinessProfile(app.ledger.connection)).toEqual({ ...PROFILE, name: null });
});

it.each([
  ['Shop name', 'a'.repeat(61), /Use 60 letters or fewer/],
  ['Shop phone number', '0803', /Check the phone number/],
  ['How to pay', 'a'.repeat(201), /Use 200 letters or fewer/],
])('refuses an invalid "%s"', async (label, text, expectedError) => {
  await typeText(label, text);
  await pressControl('Save');

  expect(getInlineError()).toHaveTextContent(expectedError);
});

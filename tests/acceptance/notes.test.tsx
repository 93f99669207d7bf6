import { screen } from '@testing-library/react-native';

import { pressControl } from '../helpers/interactions';
import { launchApp } from '../helpers/launchApp';
import { suggestNote } from '../helpers/suggestNote';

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

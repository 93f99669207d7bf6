import { screen } from '@testing-library/react-native';

import { pressControl, pressKeys, runAndFlush } from '../helpers/interactions';
import { openCustomer } from '../helpers/openCustomer';

const READ_DELAY_MS = 2000;

function delayReads(connection) {
  const { selectRows } = connection;
  return jest.spyOn(connection, 'selectRows').mockImplementation(async (query) => {
    await new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS));
    return selectRows(query);
  });
}

it('fills in the new balance when Record payment opens before it has been read', async () => {
  const { ledger } = await openCustomer('Ada', {
    seed: ({ addCreditSale }) => addCreditSale('Ada', 2_000_00, { description: 'Rice' }),
  });
  await pressControl('Credit sale');
  await pressKeys('500');
  const delayedReads = delayReads(ledger.connection);
  await pressControl('Save ₦500');
  await screen.findByText('Undo', {}, { timeout: 10 * READ_DELAY_MS, interval: 500 });

  await pressControl('Record payment');
  delayedReads.mockRestore();
  await runAndFlush(() => jest.advanceTimersByTimeAsync(READ_DELAY_MS));

  expect(screen.getByLabelText('Amount ₦2,500')).toBeVisible();
});

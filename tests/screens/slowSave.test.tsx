import { screen } from '@testing-library/react-native';

import { openForm } from '../helpers/entryForm';
import { pressControl, pressKeys, runAndFlush } from '../helpers/interactions';

/** Presses Save, then Back before the save's transaction has begun. */
async function pressBackDuringSave({ connection }) {
  const { executeScript } = connection;
  let resumeSave;
  jest.spyOn(connection, 'executeScript').mockImplementationOnce(async (script) => {
    await new Promise((resolve) => (resumeSave = resolve));
    return executeScript(script);
  });
  await pressControl(/^Save/);
  await pressControl('Back');
  await runAndFlush(resumeSave);
}

describe('Back during a save', () => {
  it('does not ask to discard the sale', async () => {
    const { ledger } = await openForm('Money In');
    await pressKeys('500');

    await pressBackDuringSave(ledger);

    expect(screen.getByLabelText('In ₦500')).toBeVisible();
  });

  it('keeps Home below the customer of an unchanged payment form', async () => {
    const { ledger } = await openForm('Record payment', (ledger) =>
      ledger.addCreditSale('Ada', 3_000_00),
    );
    await pressControl('Ada');

    await pressBackDuringSave(ledger);
    await pressControl('Back');

    expect(screen.getByLabelText('In ₦3,000')).toBeVisible();
  });
});

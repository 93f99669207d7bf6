import { Mutex } from 'async-mutex';

import { seedDemoLedger } from '../../../dev/demo/seedDemoLedger';
import { SHOP_PROFILE } from '../../../dev/demo/shopData';
import { KOBO_PER_NAIRA } from '../../../src/domain/money';
import { shareBackupFile } from '../../../src/services/backup/backupFile';
import { saveBusinessProfile } from '../../../src/services/ledger/saveBusinessProfile';
import { createFakeSharing } from '../../../tests/fakes/sharing';
import { createTestLedger } from '../../../tests/helpers/testLedger';

/** Returns a backup file of the demo ledger, ending in the sample's expense, sale and credit sale. */
export async function buildSampleBackup({ shopName, customerName, item, amount }) {
  const ledger = await createTestLedger();
  const amountKobo = Number(amount) * KOBO_PER_NAIRA;
  ledger.clock.now = Date.now();

  await seedDemoLedger(ledger);
  await saveBusinessProfile(ledger, { ...SHOP_PROFILE, name: shopName });
  await ledger.addExpense(amountKobo, { category: 'stock', paymentMethod: 'transfer' });
  await ledger.addSale(amountKobo, { description: item });
  await ledger.addCreditSale(customerName, amountKobo, { description: item });

  const sharing = createFakeSharing();
  await shareBackupFile({ ...ledger, sharing, backupMutex: new Mutex() }, () => undefined);
  return sharing.sharedFiles[0].bytes;
}

import { DAY_MS, parseLocalTime } from './time';
import { editCustomer } from '../../src/services/customers/saveCustomer';
import { saveBusinessProfile } from '../../src/services/ledger/saveBusinessProfile';

const CUSTOMER_NAME = 'Ìyá Ọláyínká Adébáyọ̀';
const DESCRIPTIONS = [
  'Ẹ̀wà olóyin',
  'Gaàrí Ìjẹ̀bú',
  'Ṣúgà',
  'Èlùbọ́, ẹ̀gúsí, ata gbígbẹ àti epo pupa fún ìgbéyàwó',
];

/**
 * One customer who owes ₦5,000 from October, buys for ₦1,250.50 on each of 40 days from
 * 1 November, and pays ₦3,000 on every fourth. She ends owing ₦25,020. Returns her id.
 */
export async function seedYorubaLedger(ledger) {
  await saveBusinessProfile(ledger, {
    name: 'Ṣọ́ọ̀bù Ìyá Ṣadé & Ọmọ',
    phone: '08030001122',
    paymentInstructions: '0123456789, Báńkì Àpẹẹrẹ, Fọláṣadé Ògúnlẹ́yẹ',
  });
  const { customerId } = await ledger.addCreditSale(CUSTOMER_NAME, 5_000_00, {
    occurredAt: parseLocalTime('2026-10-20 10:00'),
  });
  await editCustomer(ledger, customerId, { phone: '08100005566', language: 'yo' });

  for (let dayIndex = 0; dayIndex < 40; dayIndex++) {
    const occurredAt = parseLocalTime('2026-11-01 10:00') + dayIndex * DAY_MS;
    const description = DESCRIPTIONS[dayIndex % DESCRIPTIONS.length];
    await ledger.addCreditSale(CUSTOMER_NAME, 1_250_50, { occurredAt, description });
    if (dayIndex % 4 === 3) await ledger.addPayment(customerId, 3_000_00, { occurredAt });
  }
  return customerId;
}

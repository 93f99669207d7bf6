import { parseNote } from './parseNote';

describe('amounts', () => {
  it.each([
    ['rice N4,500', 4_500_00],
    ['rice #4500', 4_500_00],
    ['rice 4.5k', 4_500_00],
    ['rice 2k5', 2_500_00],
    ['land 1.2m', 1_200_000_00],
    ['rice ₦50.000', 50_000_00],
    ['rice 1,019.99', 1_019_99],
    ['sweet 20 naira', 20_00],
    ['N1,000,000.00k', 1_000_000_00],
    ['five thousand', 5_000_00],
    ['two hundred and fifty thousand', 250_000_00],
    ['two five', 2_500_00],
    ['dubu biyar', 5_000_00],
    ['dubu ashirin da biyar da ɗari biyu', 25_200_00],
    ['puku ise', 5_000_00],
    ['puku naira iri na atọ', 13_000_00],
    ['ẹgbẹ̀rún márùn-ún', 5_000_00],
    ['egberun marun un aabo', 5_500_00],
    ['rice 500 beans 700', 700_00],
  ])('reads the amount of %s', (text, expectedKobo) => {
    expect(parseNote(text, []).amountKobo).toBe(expectedKobo);
  });

  it.each([
    '',
    'rice 49',
    'rice 50kg',
    'oil 75 cl',
    '60 bags rice',
    'Ada 08030001122',
    'Ada +234 803 000 1122',
    'rice 12/03/2026',
    'rice ₦0',
    'rice 45,50',
  ])('finds no amount in %j', (text) => {
    expect(parseNote(text, []).amountKobo).toBeNull();
  });

  it('multiplies a unit price by the quantity', () => {
    expect(parseNote('3 bread at 800 each', [])).toMatchObject({
      amountKobo: 2_400_00,
      unitPriceKobo: 800_00,
      quantity: 3,
    });
  });
});

describe('types and customers', () => {
  it.each([
    ['I bought rice 3000', 'expense', null],
    ['Ada bought rice on credit 3000', 'credit_sale', 'Ada'],
    ['Ada don pay 1000', 'payment', 'Ada'],
    ['rice for Alhaji Musa 3000', 'credit_sale', 'Alhaji Musa'],
    ['paid for fuel 3000', 'expense', null],
    ['sold rice for 4500', 'sale', null],
  ])('reads the type and the customer of %s', (text, type, customerName) => {
    expect(parseNote(text, [])).toMatchObject({ type, customerName });
  });

  it.each([
    ['uses the stored spelling', 'olayinka paid me 500', ['Ọláyínká'], 'Ọláyínká'],
    ['prefers the longest name', 'i give ada obi rice 500', ['Ada', 'Ada Obi'], 'Ada Obi'],
    ['reads a name that holds a number', 'rice for shop 12 500', ['Shop 12'], 'Shop 12'],
    ['reads a name that is also an expense word', 'mechanic paid 500', ['Mechanic'], 'Mechanic'],
    ['keeps Mama Ada apart from Ada', 'rice for Mama Ada 500', ['Ada'], 'Mama Ada'],
    ['matches whole words only', 'rice for Adaeze 500', ['Ada'], 'Adaeze'],
    ['does not read an item as the customer', 'peak milk for Bola 500', ['Peak'], 'Bola'],
    ['does not read an auxiliary verb as the customer', 'Ada don pay 500', ['Don'], 'Ada'],
  ])('with existing customers, %s', (_description, text, customerNames, expectedName) => {
    expect(parseNote(text, customerNames).customerName).toBe(expectedName);
  });
});

describe('details', () => {
  it('returns null for each field that the note omits', () => {
    expect(parseNote('4500', [])).toEqual({
      type: 'sale',
      isTypeStated: false,
      amountKobo: 4_500_00,
      unitPriceKobo: null,
      quantity: null,
      customerName: null,
      description: null,
      category: null,
      paymentMethod: null,
    });
  });

  it.each([
    ['3 tins milk for Bola 4500', 'tins milk'],
    ['sold tomatoes and pepper 2k5 by transfer', 'tomatoes and pepper'],
    ['i sell semo 10kg 14500', 'semo 10kg'],
    ['mo ta ẹ̀wà 500', 'ẹ̀wà'],
  ])('reads the item of %s', (text, expectedDescription) => {
    expect(parseNote(text, []).description).toBe(expectedDescription);
  });

  it.each([
    ['okada to market 400', 'transport'],
    ['bill for NEPA 4500', 'power_fuel'],
    ['na biya kuɗin haya 9000', 'rent'],
    ['ụgwọ ọnwa 9000', 'wages'],
    ['mo da àjọ 1000', 'savings'],
    ['bought padlock 2500', null],
    ['sold airtime 500', null],
  ])('reads the category of %s', (text, expectedCategory) => {
    expect(parseNote(text, []).category).toBe(expectedCategory);
  });

  it.each([
    ['Ada paid me 500 by transfer', 'transfer'],
    ['sold bag 7500 pos', 'pos'],
    ['mo ta bata 8.5k cash', 'cash'],
    ['bought pos paper 2000', null],
  ])('reads the payment method of %s', (text, expectedMethod) => {
    expect(parseNote(text, []).paymentMethod).toBe(expectedMethod);
  });
});

describe('bank alerts', () => {
  it('takes the description and the category from the narration', () => {
    const alert = 'Amt:NGN9,000.00 DR\nDesc:TRF SHOP RENT\nBal:NGN23,203.57';
    expect(parseNote(alert, [])).toMatchObject({ description: 'TRF SHOP RENT', category: 'rent' });
  });

  it.each([
    ['Bal: NGN90,000.00CR. Your account was debited with NGN2,500.00', 'expense'],
    ['You have received N2,500.00 from DR OKON. Your balance is N20,000.00', 'sale'],
    ['NGN2,500.00 CR from ADA. Avail bal NGN20,000.00', 'sale'],
    ['Acct:******7718Amt:NGN2,500.00 DRDesc:TRFBal:NGN61,230.45', 'expense'],
    ['debit alert 2k5', 'expense'],
  ])('reads an alert on one line: %s', (text, type) => {
    expect(parseNote(text, [])).toMatchObject({ type, amountKobo: 2_500_00 });
  });
});

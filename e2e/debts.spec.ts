import { expect, test } from './support/fixtures';
import { readSharedText } from './support/sharedFiles';

async function typeOpeningBalance(app, name, amount, phone = '') {
  const fields = { Name: name, 'Amount owed (₦)': amount, 'Phone number (optional)': phone };
  for (const [label, text] of Object.entries(fields)) {
    await expect(app.getControl(label, 'textbox')).toBeFocused();
    await app.page.keyboard.type(`${text}\n`);
  }
}

test('a part-paid sale leads to a reminder, a statement and a receipt', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressControl(/^Shop details/);
  await app.typeText('Shop name', 'Ngozi Provisions');
  await app.pressControl('Save');
  await app.openTab('Home');
  await app.pressControl('Credit sale');
  await app.pressKeys('10000');
  await app.typeText('Customer’s name', 'Ada');
  await app.pressControl('Paid now');
  for (const name of '4000') {
    await app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }
  await app.pressControl('Done');
  await app.pressControl('Promised date');
  await app.pressControl('In a week');
  await app.pressControl(/^Save/);
  await expect(app.getFigure('In ₦4,000')).toBeVisible();

  await app.openTab('Customers');
  await app.pressControl(/^Ada/);
  await app.pressControl('Remind');
  // Playwright dismisses the link's dialog, which stands for a phone without WhatsApp.
  expect(await readSharedText(app, 'Send on WhatsApp')).toContain(
    'Your balance at Ngozi Provisions is ₦6,000. It is promised for',
  );

  await app.pressControl('Statement');
  expect(await readSharedText(app, 'Share PDF')).toMatch(/Closing balance<\/dt>\s*<dd>₦6,000/);

  await app.pressControl(/^Payment/);
  expect(await readSharedText(app, 'Share receipt')).toContain('Paid: ₦4,000');
});

test('old debts typed with the keyboard alone are merged and partly written off', async ({
  app,
}) => {
  await app.openTab('Customers');
  await app.pressControl('Add old debts');
  await typeOpeningBalance(app, 'Mama Nkechi', '4,500');
  await typeOpeningBalance(app, 'Nkechi', '2000', '07060003344');
  await expect(app.page.getByText('2 debts · ₦6,500')).toBeVisible();

  await app.pressControl('Back');
  await app.pressControl(/^Mama Nkechi/);
  await app.pressControl('More');
  await app.pressControl(/^Merge customers/);
  await app.pressControl(/^Nkechi/);
  await app.pressControl('Merge');
  await expect(app.getFigure('Owes you ₦6,500')).toBeVisible();

  await app.pressControl('More');
  await app.pressControl(/^Write off debt/);
  await app.pressKeys('500');
  await app.pressControl('Write off');
  await expect(app.getFigure('Owes you ₦6,000')).toBeVisible();
});

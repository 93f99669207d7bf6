import { expect, test } from './support/fixtures';

async function takePaymentFromAda(app, digits) {
  await app.pressControl('Record payment');
  await app.pressControl(/^Ada/);
  await app.pressKeys(digits);
  await app.pressControl('Save payment');
}

test('check 1: Home totals a sale and an expense', async ({ app }) => {
  await app.saveEntry('Money In', '5000');
  await app.saveEntry('Money Out', '1200');

  await expect(app.getFigure('In ₦5,000')).toBeVisible();
  await expect(app.getFigure('Out ₦1,200')).toBeVisible();
  await expect(app.getFigure('Net today ₦3,800')).toBeVisible();
});

test('check 2: a credit sale is debt, not In', async ({ app }) => {
  await app.saveEntry('Credit sale', '3000', 'Ada');

  await app.openTab('Customers');
  await expect(app.getControl(/^Ada/)).toContainText('₦3,000');
  await app.openTab('Home');
  await expect(app.getFigure('In ₦0')).toBeVisible();
});

test('check 3: a part payment moves from the balance to In', async ({ app }) => {
  await app.saveEntry('Credit sale', '3000', 'Ada');

  await takePaymentFromAda(app, '1000');

  await expect(app.getFigure('Owes you ₦2,000')).toBeVisible();
  await app.pressControl('Back');
  await expect(app.getFigure('In ₦1,000')).toBeVisible();
});

test('check 4: an overpayment is refused', async ({ app }) => {
  await app.saveEntry('Credit sale', '2000', 'Ada');

  await takePaymentFromAda(app, '2500');

  await expect(app.getInlineError()).toContainText('Amount is more than owed');
});

test('check 9: Home and the overpayment toast follow a switch to Hausa', async ({ app }) => {
  await app.saveEntry('Credit sale', '2000', 'Ada');
  await app.openTab('Settings');
  await app.getControl('Language', 'combobox').selectOption('Hausa');

  await app.openTab('Gida');
  await app.pressControl('Biyan bashi');
  await app.pressControl(/^Ada/);
  await app.pressKeys('2500');
  await app.pressControl('Ajiye biyan bashi');

  await expect(app.getToast()).toHaveText('Kuɗin ya fi bashin yawa');
});

test('the second tap of a double tap on Save does not reach the tab bar', async ({ app }) => {
  await app.page.clock.install();
  await app.pressControl('Money In');
  await app.pressKeys('500');
  await app.getControl(/^Save/).hover();
  // With timers paused, the taps count as a double tap however slow the machine is.
  await app.page.clock.pauseAt(Date.now() + 60_000);

  await app.pressControl(/^Save/);
  await expect(app.getToast()).toBeAttached();
  await app.page.mouse.down();
  await app.page.mouse.up();
  await app.page.clock.resume();

  await expect(app.getFigure('In ₦500')).toBeVisible();
  await expect(app.getControl('Home', 'tab')).toHaveAttribute('aria-selected', 'true');
});

test('records are still there after a restart', async ({ app }) => {
  await app.saveEntry('Money In', '100000000');

  await app.page.reload();

  await expect(app.getFigure('In ₦100,000,000')).toBeVisible();
});

test('the amount, the customer and Save show together at 320×568', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });

  await app.pressControl('Credit sale');

  await expect(app.getControl('Amount ₦0')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Customer’s name', 'textbox')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Save')).toBeInViewport({ ratio: 1 });
});

import { expect, test } from './support/fixtures';

test('check 5: a note fills the form on a small phone and saves nothing', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.pressControl('Money In');

  await app.typeText('Quick note', '3 tins milk for Bola 4500');
  await app.pressControl('Suggest');

  await expect(app.getControl('Credit sale', 'radio')).toBeChecked();
  await expect(app.getControl('Amount ₦4,500')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Quantity', 'textbox')).toHaveValue('3');
  await expect(app.getControl('Customer’s name', 'textbox')).toHaveValue('Bola');
  await expect(app.getControl('Customer’s name', 'textbox')).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Save ₦4,500')).toBeInViewport({ ratio: 1 });
  await app.pressControl('Back');
  await app.pressControl('Discard');
  await expect(app.page.getByText('No records today')).toBeVisible();
});

import { expect } from '@playwright/test';

/** Drives the app in one browser page, by the roles and labels that a user has. */
export function createAppPage(page) {
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const pressControl = (name, role?) => getControl(name, role).click();
  const typeText = (label, text) => getControl(label, 'textbox').fill(text);

  async function pressKeys(labels) {
    for (const label of labels) await pressControl(label);
  }

  /** Saves from Home. `action` is the label of the tile; a credit sale needs `customerName`. */
  async function saveEntry(action, digits, customerName?) {
    await pressControl(action);
    await pressKeys(digits);
    if (customerName) await typeText('Customer’s name', customerName);
    await pressControl(/^Save/);
    await expect(getControl('Undo')).toBeVisible();
  }

  return {
    page,
    getControl,
    pressControl,
    pressKeys,
    typeText,
    saveEntry,
    openTab: (name) => pressControl(name, 'tab'),
    getFigure: (label) => page.getByLabel(label, { exact: true }),
    getToast: () => page.getByRole('status'),
    getInlineError: () => page.getByRole('alert'),
  };
}

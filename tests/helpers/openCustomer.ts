import { openTab, pressControl } from './interactions';
import { launchApp } from './launchApp';

/** Starts the app with the options of `launchApp`, and opens the customer who has `name`. */
export async function openCustomer(name, options) {
  const app = await launchApp(options);
  await openTab('Customers');
  await pressControl(name);
  return app;
}

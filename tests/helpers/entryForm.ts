import { pressControl } from './interactions';
import { launchApp } from './launchApp';

export async function openForm(action, seed?) {
  const app = await launchApp({ seed });
  await pressControl(action);
  return app;
}

export async function saveForm(ledger) {
  await pressControl(/^Save/);
  const [latest] = await ledger.listTransactions();
  return latest;
}

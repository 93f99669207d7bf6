import { canUpload } from './backupStatus';
import { runBackup } from './runBackup';
import type { AppDependencies } from '../../device/dependencies';
import type { AccountContext } from '../account/context';

const DEBOUNCE_MS = 3000;
const RETRY_DELAY_MS = 5 * 60 * 1000;

/** Backs up shortly after start, resume, reconnect and each write. Returns the function that stops. */
export function startAutomaticBackup(
  context: AccountContext & Pick<AppDependencies, 'appState'>,
): () => void {
  const { appState, backupStore, database, network, sessionStore } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleBackup(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(backUpPendingRows, delayMs);
  }

  function backUpPendingRows() {
    clearTimeout(timer);
    timer = undefined;
    const { ledger } = backupStore.getState();
    if (ledger.pendingCount === 0 || !canUpload(sessionStore.getState().session, ledger)) return;
    // `runBackup` has put the failure in the status, which is the only place that shows it.
    runBackup(context).catch(() => {
      if (!isStopped && timer === undefined) scheduleBackup(RETRY_DELAY_MS);
    });
  }

  const subscriptions = [
    database.subscribe(() => scheduleBackup(DEBOUNCE_MS)),
    network.subscribe(() => scheduleBackup(DEBOUNCE_MS)),
    backupStore.subscribe((state, previous) => {
      if (previous.isOfferRunning && !state.isOfferRunning) scheduleBackup(DEBOUNCE_MS);
    }),
    // Timers stop in the background, so the last sale is sent as the merchant leaves the app.
    appState.subscribe((state) =>
      state === 'background' ? backUpPendingRows() : scheduleBackup(DEBOUNCE_MS),
    ),
  ];
  scheduleBackup(DEBOUNCE_MS);

  return function stopAutomaticBackup() {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

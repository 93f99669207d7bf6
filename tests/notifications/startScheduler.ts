import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand';

import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import { createNotificationScheduler } from '../../src/services/notifications/scheduler';
import { createFakeAppState } from '../fakes/appState';
import { createFakeNotifications } from '../fakes/notifications';
import { flushPromises } from '../helpers/promises';
import { createTestLedger } from '../helpers/testLedger';
import { parseLocalTime } from '../helpers/time';

export const formatFireTime = ({ fireAt }) => lightFormat(fireAt, 'yyyy-MM-dd HH:mm');

/** Starts the real scheduler over a new ledger at 16:00 on Saturday 9 January 2027. */
export async function startScheduler(settings = {}) {
  const ledger = await createTestLedger();
  const context = {
    ...ledger,
    appState: createFakeAppState(),
    notifications: createFakeNotifications(),
    settingsStore: createStore(() => ({ ...DEFAULT_SETTINGS, language: 'en', ...settings })),
  };
  const scheduler = createNotificationScheduler(context, createI18n('en'));
  scheduler.start();
  await flushPromises();

  return {
    ...context,
    ledger,
    scheduler,
    async listPending(kind?) {
      await flushPromises();
      return context.notifications.listPending(kind);
    },
    async resumeAt(time) {
      await flushPromises();
      ledger.clock.now = parseLocalTime(time);
      context.notifications.deliverUntil(ledger.clock.now);
      context.appState.emitState('active');
      await flushPromises();
    },
  };
}

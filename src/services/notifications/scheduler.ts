import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand';

import { readLedgerSnapshot } from './readLedgerSnapshot';
import { createScheduleWriter } from './scheduleWriter';
import type { Database } from '../../database/database';
import type { AppDependencies } from '../../device/dependencies';
import type { NotificationPermission, NotificationRequest } from '../../device/notifications';
import type { Language } from '../../domain/languages';
import { buildSchedule } from '../../domain/notifications/schedule';
import { NOTIFICATION_KINDS } from '../../domain/notifications/target';
import { isLedgerPrivate } from '../../domain/settings';
import { formatNotification } from '../../i18n/notificationText';
import type { SettingsStore } from '../../stores/settingsStore';

interface Context extends Pick<AppDependencies, 'appState' | 'getCurrentTime' | 'notifications'> {
  database: Database;
  settingsStore: SettingsStore;
}

export interface NotificationStatus {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** True when the latest run failed. */
  hasFailed: boolean;
}

export type NotificationScheduler = ReturnType<typeof createNotificationScheduler>;

/** Keeps the system's pending notifications in step with the ledger and the settings. */
export function createNotificationScheduler(context: Context, i18n: I18n) {
  const { appState, database, getCurrentTime, notifications, settingsStore } = context;
  const statusStore = createStore<NotificationStatus>(() => ({
    permission: null,
    hasFailed: false,
  }));
  const writeSchedule = createScheduleWriter(notifications);
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let channelLanguage: Language | null = null;
  let wasPrivate = isLedgerPrivate(settingsStore.getState());

  const getLanguage = () => settingsStore.getState().language ?? 'en';

  async function updateChannels() {
    const language = getLanguage();
    if (language === channelLanguage) return;
    for (const kind of NOTIFICATION_KINDS) {
      await notifications.setChannel(kind, i18n.t(`notifications.${kind}.name`, { lng: language }));
    }
    channelLanguage = language;
  }

  /** Notifications delivered before the ledger became private still show names and figures. */
  async function dismissOnceLedgerIsPrivate() {
    const isPrivate = isLedgerPrivate(settingsStore.getState());
    if (isPrivate && !wasPrivate) await notifications.dismissDelivered();
    wasPrivate = isPrivate;
  }

  async function buildRequests(pendingIds: string[]): Promise<NotificationRequest[]> {
    const ledger = await database.read((connection) =>
      readLedgerSnapshot(connection, getCurrentTime()),
    );
    const schedule = buildSchedule(ledger, settingsStore.getState(), getCurrentTime(), pendingIds);
    const t = i18n.getFixedT(getLanguage());
    return schedule.map((planned) => ({
      id: planned.id,
      fireAt: planned.fireAt,
      target: { kind: planned.kind, day: planned.day },
      ...formatNotification(t, planned),
    }));
  }

  async function updateNotifications() {
    const permission = await notifications.getPermission();
    statusStore.setState({ permission });
    await updateChannels();
    await dismissOnceLedgerIsPrivate();

    const pendingIds = await notifications.listPendingIds();
    const requests = permission === 'granted' ? await buildRequests(pendingIds) : [];
    await writeSchedule(requests, pendingIds);
  }

  /**
   * Never rejects. Calls made during a run share the one run that follows it. There is no
   * debounce, because Android stops timers as soon as the merchant leaves the app.
   */
  function reschedule(): Promise<void> {
    queuedRun ??= mutex.runExclusive(async () => {
      queuedRun = null;
      try {
        await updateNotifications();
        statusStore.setState({ hasFailed: false });
      } catch {
        statusStore.setState({ hasFailed: true });
      }
    });
    return queuedRun;
  }

  async function requestPermission() {
    await updateChannels();
    await notifications.requestPermission();
    await reschedule();
  }

  /** Reschedules now and after every change. Returns the function that stops it. */
  function start() {
    const unsubscribers = [database, settingsStore, appState].map((source) =>
      source.subscribe(() => void reschedule()),
    );
    void reschedule();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { statusStore, start, reschedule, requestPermission };
}

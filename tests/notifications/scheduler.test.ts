import { formatFireTime, startScheduler } from './startScheduler';
import { createI18n } from '../../src/i18n/createI18n';
import { createNotificationScheduler } from '../../src/services/notifications/scheduler';
import { createPendingPromise, flushPromises } from '../helpers/promises';
import { parseLocalTime } from '../helpers/time';

describe('rescheduling', () => {
  afterEach(() => jest.useRealTimers());

  it('reschedules only today’s bell after a sale', async () => {
    const { ledger, notifications, listPending } = await startScheduler();
    await ledger.addCreditSale('Ada', 3_000_00);
    await flushPromises();
    jest.clearAllMocks();

    await ledger.addSale(500_00);

    const [bell] = await listPending('closingBell');
    expect(notifications.schedule.mock.calls).toEqual([[bell]]);
    expect(notifications.cancel).not.toHaveBeenCalled();
  });

  it('finishes while timers are stopped, as they are in the background', async () => {
    const { ledger, listPending } = await startScheduler();
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });

    await ledger.addSale(500_00);

    expect((await listPending())[0].body).toMatch('Net ₦500');
  });

  it('ends with the totals of the last of several quick saves', async () => {
    const { ledger, listPending } = await startScheduler();

    for (let count = 0; count < 20; count++) await ledger.addSale(100_00);

    expect((await listPending())[0].body).toMatch('Net ₦2,000');
  });

  it('does not delay a save while the system does not answer', async () => {
    const { ledger, notifications } = await startScheduler();
    notifications.schedule.mockReturnValue(createPendingPromise());
    await ledger.addSale(500_00);
    await flushPromises();

    await ledger.addSale(700_00);

    expect(await ledger.getDayTotals()).toMatchObject({ inKobo: 1_200_00 });
  });

  it('retries a failed request when the merchant leaves the app', async () => {
    const { appState, ledger, notifications, listPending } = await startScheduler();
    notifications.schedule.mockRejectedValueOnce(new Error('Failed to schedule'));
    await ledger.addSale(500_00);
    await flushPromises();

    appState.emitState('background');

    expect((await listPending())[0].body).toMatch('Net ₦500');
  });

  it('registers every notification again after a restart', async () => {
    const context = await startScheduler();
    jest.clearAllMocks();

    await createNotificationScheduler(context, createI18n('en')).reschedule();

    expect(context.notifications.schedule).toHaveBeenCalledTimes(28);
  });

  it('restores the schedule after cancelAll', async () => {
    const { notifications, scheduler, listPending } = await startScheduler();
    await notifications.cancelAll();

    await scheduler.reschedule();

    expect(await listPending()).toHaveLength(28);
  });

  it('leaves nothing pending once the permission is withdrawn', async () => {
    const { notifications, listPending, resumeAt } = await startScheduler();
    notifications.setPermission('denied');

    await resumeAt('2027-01-09 17:00');

    expect(await listPending()).toEqual([]);
  });
});

describe('a save after the bell’s time', () => {
  it('updates a bell that the system has not delivered yet', async () => {
    const { ledger, listPending } = await startScheduler();
    ledger.clock.now = parseLocalTime('2027-01-09 19:20');

    await ledger.addSale(500_00);

    const [bell] = await listPending();
    expect(formatFireTime(bell)).toBe('2027-01-09 19:20');
    expect(bell.body).toMatch('Net ₦500');
  });

  it('does not repeat a bell that was delivered', async () => {
    const { ledger, listPending, resumeAt } = await startScheduler();
    await resumeAt('2027-01-09 19:20');

    await ledger.addSale(500_00);

    expect(formatFireTime((await listPending())[0])).toBe('2027-01-10 19:00');
  });

  it('cancels a bell that is more than 12 hours late', async () => {
    const { ledger, listPending } = await startScheduler();
    ledger.clock.now = parseLocalTime('2027-01-10 08:00');

    await ledger.addSale(500_00);

    expect(formatFireTime((await listPending())[0])).toBe('2027-01-10 19:00');
  });
});

describe('a change of language', () => {
  it('translates the pending text', async () => {
    const { settingsStore, listPending } = await startScheduler();

    settingsStore.setState({ language: 'ha' });

    expect((await listPending())[0].title).toBe('Ƙararrawar tashi');
  });

  it('renames the channels', async () => {
    const { settingsStore, notifications } = await startScheduler();

    settingsStore.setState({ language: 'ha' });
    await flushPromises();

    expect(notifications.channelNames).toEqual({
      closingBell: 'Ƙararrawar tashi',
      debtAlerts: 'Sanarwar bashi',
      weeklySummary: 'Rahoton mako',
    });
  });
});

describe.each(['appLock', 'hideAmounts'])('turning %s on', (settingKey) => {
  it('removes every name and figure from pending notifications', async () => {
    const { ledger, settingsStore, listPending } = await startScheduler({ weeklySummary: true });
    await ledger.addSale(5_000_00);
    await ledger.addCreditSale('Ada', 3_000_00);
    const pendingCount = (await listPending()).length;

    settingsStore.setState({ [settingKey]: true });

    const texts = (await listPending()).map(({ title, body }) => `${title} ${body}`);
    expect(texts).toEqual(Array(pendingCount).fill(expect.not.stringMatching(/Ada|\d/)));
  });

  it('dismisses delivered notifications', async () => {
    const { notifications, settingsStore, resumeAt } = await startScheduler();
    await resumeAt('2027-01-09 19:20');

    settingsStore.setState({ [settingKey]: true });
    await flushPromises();

    expect(notifications.listDelivered()).toEqual([]);
  });
});

import { formatFireTime, startScheduler } from './startScheduler';
import { parseLocalTime } from '../helpers/time';

describe('the closing bell', () => {
  it('carries today’s totals at 19:00', async () => {
    const { ledger, listPending } = await startScheduler();

    await ledger.addSale(5_000_00);
    await ledger.addExpense(1_200_00);

    const [bell] = await listPending('closingBell');
    expect(formatFireTime(bell)).toBe('2027-01-09 19:00');
    expect(bell.body).toBe('Net ₦3,800 · In ₦5,000 · Out ₦1,200');
  });

  it('is scheduled for each day of the next four weeks', async () => {
    const { listPending } = await startScheduler();

    const bells = await listPending('closingBell');

    expect(bells).toHaveLength(28);
    expect(formatFireTime(bells.at(-1))).toBe('2027-02-05 19:00');
  });

  it('carries no figure for a day with no records', async () => {
    const { ledger, listPending } = await startScheduler();

    await ledger.addSale(5_000_00);

    const [, nextDayBell] = await listPending('closingBell');
    expect(nextDayBell.body).toBe('Is every sale and expense in your book? Tap to check.');
  });

  it('names the day that it closes when delayed past midnight', async () => {
    const { listPending } = await startScheduler({ closingBellTime: '21:30' });

    const [bell] = await listPending('closingBell');

    expect(bell.title).toBe('Closing bell for Saturday, 9 January');
  });

  it('keeps the previous day’s totals when rescheduled after midnight', async () => {
    const { ledger, listPending, resumeAt } = await startScheduler({ closingBellTime: '21:30' });
    await ledger.addSale(5_000_00);

    await resumeAt('2027-01-10 06:00');
    await ledger.addSale(700_00);

    const [bell] = await listPending('closingBell');
    expect(formatFireTime(bell)).toBe('2027-01-10 07:00');
    expect(bell.body).toMatch('Net ₦5,000');
  });
});

describe('the weekly summary', () => {
  it('is off by default', async () => {
    const { listPending } = await startScheduler();

    expect(await listPending('weeklySummary')).toEqual([]);
  });

  it('carries the totals since Monday on Sunday at 18:00', async () => {
    const { ledger, listPending } = await startScheduler({ weeklySummary: true });

    await ledger.addSale(9_000_00, { occurredAt: parseLocalTime('2027-01-03 23:59') });
    await ledger.addSale(2_000_00, { occurredAt: parseLocalTime('2027-01-04 00:00') });
    await ledger.addExpense(2_500_00);

    const [summary] = await listPending('weeklySummary');
    expect(formatFireTime(summary)).toBe('2027-01-10 18:00');
    expect(summary.body).toBe('Net −₦500 · In ₦2,000 · Out ₦2,500');
  });

  it('names its last day when delayed to Monday', async () => {
    const { listPending } = await startScheduler({ weeklySummary: true, quietStart: '17:00' });

    const [summary] = await listPending('weeklySummary');

    expect(summary.title).toBe('Your week up to Sunday, 10 January');
  });
});

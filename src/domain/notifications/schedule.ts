import { addDays } from 'date-fns/addDays';

import { listDebtAlerts, type Debtor } from './debtAlerts';
import { delayPastQuietHours } from './quietHours';
import type { NotificationKind } from './target';
import { setTimeOfDay } from './timeOfDay';
import { formatIsoDate, getDayStart, getLastDay, type DateRange } from '../dates';
import type { Totals } from '../listing';
import { addPeriods, getPeriodRange, type ReportPeriod } from '../reports/periods';
import { isLedgerPrivate, type Settings } from '../settings';

// With the debt alerts, these stay below the 64 pending notifications that iOS keeps.
const DAY_COUNT = 29;
const WEEK_COUNT = 5;

const DEBT_ALERT_TIME = '09:00';
const WEEKLY_SUMMARY_TIME = '18:00';
/** Android drops, and iOS refuses, a time that passes before the request arrives. */
const MIN_LEAD_MS = 10_000;
const MAX_RETRY_DELAY_MS = 12 * 60 * 60 * 1000;

export interface LedgerSnapshot {
  /** The totals of the ranges from `listSummaryRanges`. */
  days: (Totals & DateRange)[];
  weeks: (Totals & DateRange)[];
  debtors: Debtor[];
}

/** `details` is null when the text must carry no name or figure. */
type NotificationContent =
  | { kind: 'closingBell' | 'weeklySummary'; day: number; details: Totals | null }
  | { kind: 'debtAlerts'; day: number; details: Debtor[] | null };

export type PlannedNotification = NotificationContent & { id: string; fireAt: number };

/** The schedule starts yesterday, because quiet hours can delay a notification past midnight. */
function getFirstDay(now: number): number {
  return getDayStart(addDays(now, -1).getTime());
}

/** Returns the days and the weeks whose totals the schedule needs. */
export function listSummaryRanges(now: number): { days: DateRange[]; weeks: DateRange[] } {
  const listRanges = (period: ReportPeriod, length: number) =>
    Array.from({ length }, (_, index) =>
      getPeriodRange(period, addPeriods(period, getFirstDay(now), index)),
    );
  return { days: listRanges('day', DAY_COUNT), weeks: listRanges('week', WEEK_COUNT) };
}

/**
 * Returns the notifications that should be pending, earliest first.
 *
 * `pendingIds` are those that the system has not delivered. Android can deliver an hour late, so
 * one of them that is already due moves to just after `now`; otherwise a save would cancel it.
 */
export function buildSchedule(
  ledger: LedgerSnapshot,
  settings: Settings,
  now: number,
  pendingIds: string[],
): PlannedNotification[] {
  const earliest = now + MIN_LEAD_MS;
  const times: Record<NotificationKind, string> = {
    closingBell: settings.closingBellTime,
    debtAlerts: DEBT_ALERT_TIME,
    weeklySummary: WEEKLY_SUMMARY_TIME,
  };

  function planNotification(content: NotificationContent): PlannedNotification | null {
    const dueAt = delayPastQuietHours(setTimeOfDay(content.day, times[content.kind]), settings);
    const id = `${content.kind}_${formatIsoDate(content.day)}_${dueAt}`;
    if (dueAt >= earliest) return { ...content, id, fireAt: dueAt };

    const retryAt = delayPastQuietHours(earliest, settings);
    const isRetried = pendingIds.includes(id) && retryAt - dueAt <= MAX_RETRY_DELAY_MS;
    return isRetried ? { ...content, id, fireAt: retryAt } : null;
  }

  return listContents(ledger, settings.debtAlertDays, now)
    .filter((content) => settings[content.kind])
    .map((content) => (isLedgerPrivate(settings) ? { ...content, details: null } : content))
    .flatMap((content) => planNotification(content) ?? [])
    .sort((first, second) => first.fireAt - second.fireAt);
}

function listContents(
  { days, weeks, debtors }: LedgerSnapshot,
  debtAlertDays: number,
  now: number,
): NotificationContent[] {
  return [
    ...days.map((totals) => createSummaryContent('closingBell', totals)),
    ...weeks.map((totals) => createSummaryContent('weeklySummary', totals)),
    ...listDebtAlerts(debtors, debtAlertDays, getFirstDay(now)).map(
      (alert) => ({ kind: 'debtAlerts', day: alert.day, details: alert.debtors }) as const,
    ),
  ];
}

function createSummaryContent(
  kind: 'closingBell' | 'weeklySummary',
  totals: Totals & DateRange,
): NotificationContent {
  return { kind, day: getLastDay(totals), details: totals.rowCount > 0 ? totals : null };
}

import fc from 'fast-check';

import { formatIsoDate } from '../../src/domain/dates';
import { buildSchedule, listSummaryRanges } from '../../src/domain/notifications/schedule';
import { isOverdue } from '../../src/domain/overdue';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { getRunCount, SEED } from '../helpers/seed';
import { MINUTE_MS } from '../helpers/time';

const DAY_MINUTES = 24 * 60;

const padNumber = (value) => String(value).padStart(2, '0');
const parseMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

// Half of the hours are those in which clocks change.
const timeArbitrary = fc
  .tuple(fc.oneof(fc.nat(23), fc.nat(3)), fc.constantFrom(0, 1, 30, 59))
  .map((parts) => parts.map(padNumber).join(':'));

const settingsArbitrary = fc
  .record({
    closingBellTime: timeArbitrary,
    quietStart: timeArbitrary,
    quietEnd: timeArbitrary,
    debtAlertDays: fc.integer({ min: 1, max: 30 }),
  })
  .map((settings) => ({ ...DEFAULT_SETTINGS, weeklySummary: true, ...settings }));

function createInstantArbitrary(origin, minDays, maxDays) {
  return fc
    .integer({ min: minDays * DAY_MINUTES, max: maxDays * DAY_MINUTES })
    .map((minutes) => origin + minutes * MINUTE_MS);
}

function createScenarioArbitrary(now) {
  const debtorArbitrary = fc.record({
    name: fc.uuid(),
    balance: fc.constant(3_000_00),
    debtStartedAt: createInstantArbitrary(now, -60, 0),
    lastPaymentAt: fc.option(createInstantArbitrary(now, -60, 0)),
    dueDate: fc.option(createInstantArbitrary(now, -20, 20).map(formatIsoDate), { freq: 2 }),
  });
  return fc.record({
    now: fc.constant(now),
    previousRunAt: createInstantArbitrary(now, -2, 0),
    settings: settingsArbitrary,
    debtors: fc.array(debtorArbitrary, { maxLength: 8 }),
  });
}

function buildScheduleAt({ debtors, settings }, now, pendingIds) {
  const { days, weeks } = listSummaryRanges(now);
  const addTotals = (range) => ({ ...range, rowCount: 0, inKobo: 0, outKobo: 0, netKobo: 0 });
  const ledger = { days: days.map(addTotals), weeks: weeks.map(addTotals), debtors };
  return buildSchedule(ledger, settings, now, pendingIds);
}

/** Independent of the implementation: compares offsets from `quietStart`, modulo 24 hours. */
function isInQuietHours(instant, { quietStart, quietEnd }) {
  const date = new Date(instant);
  const getOffset = (minutes) => (minutes - parseMinutes(quietStart) + DAY_MINUTES) % DAY_MINUTES;
  return getOffset(date.getHours() * 60 + date.getMinutes()) < getOffset(parseMinutes(quietEnd));
}

/** Declares the schedule's properties, for current times within days of one of `origins`. */
export function testScheduleProperties(origins) {
  const scenarioArbitrary = fc
    .constantFrom(...origins)
    .chain((origin) => createInstantArbitrary(origin, -3, 2))
    .chain(createScenarioArbitrary);

  function assertProperty(checkSchedule) {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      // Nothing from the previous run was delivered, so the retried notifications are checked too.
      const pendingIds = buildScheduleAt(scenario, scenario.previousRunAt, []).map(({ id }) => id);
      checkSchedule(buildScheduleAt(scenario, scenario.now, pendingIds), scenario);
    });
    fc.assert(property, { seed: SEED, numRuns: getRunCount(50) });
  }

  it('schedules nothing inside quiet hours', () =>
    assertProperty((schedule, { settings }) => {
      expect(schedule.filter(({ fireAt }) => isInQuietHours(fireAt, settings))).toEqual([]);
    }));

  it('schedules nothing in the past', () =>
    assertProperty((schedule, { now }) => {
      expect(schedule.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
    }));

  it('schedules each notification once', () =>
    assertProperty((schedule) => {
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
    }));

  it('keeps fewer than 60 notifications pending', () =>
    assertProperty((schedule) => {
      expect(schedule.length).toBeLessThan(60);
    }));

  it('lists in each alert the customers that the app shows as overdue that day', () =>
    assertProperty((schedule, { debtors, settings }) => {
      for (const { day, details } of schedule.filter(({ kind }) => kind === 'debtAlerts')) {
        const noon = new Date(day).setHours(12);
        const expected = debtors.filter((debtor) =>
          isOverdue(debtor, settings.debtAlertDays, noon),
        );
        expect(new Set(details)).toEqual(new Set(expected));
      }
    }));
}

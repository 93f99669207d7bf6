import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import { formatLongDay } from './dateFormat';
import { sumBalances } from '../domain/debtSummary';
import type { Totals } from '../domain/listing';
import { formatNaira } from '../domain/money';
import type { Debtor } from '../domain/notifications/debtAlerts';
import type { PlannedNotification } from '../domain/notifications/schedule';

const MAX_NAME_COUNT = 3;

interface NotificationText {
  title: string;
  body: string;
}

export function formatNotification(
  t: TFunction,
  { kind, day, details, fireAt }: PlannedNotification,
): NotificationText {
  if (kind === 'debtAlerts') return formatDebtAlert(t, details);
  return {
    title: isSameDay(day, fireAt)
      ? t(`notifications.${kind}.name`)
      : t(`notifications.${kind}.delayedTitle`, { day: formatLongDay(t, day) }),
    body: details ? formatTotals(t, details) : t(`notifications.${kind}.genericBody`),
  };
}

function formatTotals(t: TFunction, totals: Totals): string {
  return t('notifications.totals', {
    net: formatNaira(totals.netKobo),
    moneyIn: formatNaira(totals.inKobo),
    moneyOut: formatNaira(totals.outKobo),
  });
}

function formatDebtAlert(t: TFunction, debtors: Debtor[] | null): NotificationText {
  if (debtors === null) {
    return {
      title: t('notifications.debtAlerts.genericTitle'),
      body: t('notifications.debtAlerts.genericBody'),
    };
  }

  const names = debtors
    .slice(0, MAX_NAME_COUNT)
    .map((debtor) => debtor.name)
    .join(', ');
  const values = { names, amount: formatNaira(sumBalances(debtors)) };
  const otherCount = debtors.length - MAX_NAME_COUNT;
  return {
    title: t('notifications.debtAlerts.title', { count: debtors.length }),
    body:
      otherCount > 0
        ? t('notifications.debtAlerts.bodyWithOthers', { ...values, otherCount })
        : t('notifications.debtAlerts.body', { ...values, count: debtors.length }),
  };
}

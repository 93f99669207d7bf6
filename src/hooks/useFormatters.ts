import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLastDay, type DateRange } from '../domain/dates';
import { formatNaira } from '../domain/money';
import { formatDaySpan, formatRelativeDay, formatTime } from '../i18n/dateFormat';
import { useSetting } from '../providers/SettingsProvider';
import { useToday } from '../providers/TodayProvider';

const HIDDEN_AMOUNT = '₦••••';
/** An amount that is loading or unreadable must not look like zero. */
const UNKNOWN_AMOUNT = '₦…';

/** Formatters bound to the current language, day and "hide amounts" setting. */
export function useFormatters() {
  const { t } = useTranslation();
  const today = useToday();
  const hideAmounts = useSetting('hideAmounts');

  return useMemo(() => {
    const formatDay = (instant: number) => formatRelativeDay(t, instant, today);

    /** For stored amounts. An amount that is being typed or confirmed uses `formatNaira`. */
    function formatAmount(amountKobo: number | undefined) {
      if (amountKobo === undefined) return UNKNOWN_AMOUNT;
      return hideAmounts ? HIDDEN_AMOUNT : formatNaira(amountKobo);
    }

    function formatBalance(balanceKobo: number) {
      if (balanceKobo === 0) return t('customers.settled');
      const amount = formatAmount(Math.abs(balanceKobo));
      return t(balanceKobo > 0 ? 'customers.owesAmount' : 'customers.youOweAmount', { amount });
    }

    return {
      formatAmount,
      formatBalance,
      formatDay,
      formatTime: (instant: number) => formatTime(t, instant),
      formatDayAndTime: (instant: number) =>
        t('dates.dayAndTime', { day: formatDay(instant), time: formatTime(t, instant) }),
      formatRange: (range: DateRange) =>
        range.start === getLastDay(range) ? formatDay(range.start) : formatDaySpan(t, range),
    };
  }, [t, today, hideAmounts]);
}

import type { Totals } from '../listing';

const MAX_PERCENT = 999;

export interface NetChange {
  differenceKobo: number;
  /** The unsigned whole percentage, or null where only the difference makes sense. */
  percent: number | null;
}

/** Returns null when `previous` has no records to compare with. */
export function calculateNetChange(current: Totals, previous: Totals): NetChange | null {
  if (previous.rowCount === 0) return null;

  const differenceKobo = current.netKobo - previous.netKobo;
  if (previous.netKobo <= 0 || current.netKobo < 0) return { differenceKobo, percent: null };

  const percent = Math.round((Math.abs(differenceKobo) / previous.netKobo) * 100);
  return { differenceKobo, percent: percent > 0 && percent <= MAX_PERCENT ? percent : null };
}

const KOBO_PER_NAIRA = 100n;
const MULTIPLIERS: Record<string, bigint> = {
  k: 1000n,
  thousand: 1000n,
  m: 1_000_000n,
  million: 1_000_000n,
};

/** In Nigeria both `50,000` and `50.000` mean fifty thousand. */
const AMOUNT_PATTERN =
  /^(?:₦|#|ngn|n)?(?<whole>\d{1,3}(?:,\d{3})+|\d{1,3}(?:\.\d{3})+(?![kmt])|\d+)(?:\.(?<fraction>\d+))?(?<multiplier>k|thousand|m|million)?(?:naira|ngn|n|₦)?$/;

/** Parses `3000`, `3,000`, `N3000`, `₦3,000.50`, `3k` or `1.5m`. Null unless it is whole kobo. */
export function parseAmountKobo(word: string): number | null {
  const groups = AMOUNT_PATTERN.exec(word.toLowerCase())?.groups;
  if (!groups) return null;

  const { whole = '', fraction = '', multiplier = '' } = groups;
  const scaledKobo =
    BigInt(whole.replace(/\D/g, '') + fraction) * (MULTIPLIERS[multiplier] ?? 1n) * KOBO_PER_NAIRA;
  const scale = 10n ** BigInt(fraction.length);
  return scaledKobo % scale === 0n ? Number(scaledKobo / scale) : null;
}

/**
 * An independent statement of the ledger's rules, over a plain array. A row is
 * `{ id, kind, amount, name, day, isDeleted }`. It shares no code with the app.
 */
export function createLedgerModel() {
  const rows = [];
  const dueDates = new Map();
  const profile = { name: null, phone: null, paymentInstructions: null };

  function sumAmounts(kinds, isMatch) {
    return rows
      .filter((row) => !row.isDeleted && kinds.includes(row.kind) && isMatch(row))
      .reduce((total, row) => total + row.amount, 0);
  }

  function sumBalance(isMatch) {
    return (
      sumAmounts(['credit_sale', 'opening_balance', 'refund'], isMatch) -
      sumAmounts(['payment', 'write_off'], isMatch)
    );
  }

  function getBalance(name, excludedRow = null) {
    return sumBalance((row) => row.name === name && row !== excludedRow);
  }

  function getClosingBalance(name, day) {
    return sumBalance((row) => row.name === name && row.day <= day);
  }

  function mergeCustomers(sourceName, targetName) {
    for (const row of rows) {
      if (row.name === sourceName) row.name = targetName;
    }
    const sourceDate = dueDates.get(sourceName);
    const targetDate = dueDates.get(targetName);
    if (sourceDate && (!targetDate || sourceDate < targetDate))
      dueDates.set(targetName, sourceDate);
  }

  function clearSettledDueDates() {
    for (const name of dueDates.keys()) {
      if (getBalance(name) <= 0) dueDates.delete(name);
    }
  }

  /** Whether `row` may be stored, in place of `replacedRow` when that is given. */
  function isAllowed({ kind, name, amount }, replacedRow = null) {
    if (!['payment', 'write_off', 'refund'].includes(kind)) return true;
    if (replacedRow && amount <= replacedRow.amount) return true;
    const balance = getBalance(name, replacedRow);
    return amount <= (kind === 'refund' ? -balance : balance);
  }

  function getDayTotals(day) {
    const inKobo = sumAmounts(['sale', 'payment'], (row) => row.day === day);
    const outKobo = sumAmounts(['expense', 'refund'], (row) => row.day === day);
    return { inKobo, outKobo, netKobo: inKobo - outKobo };
  }

  return {
    rows,
    dueDates,
    profile,
    getBalance,
    getClosingBalance,
    mergeCustomers,
    clearSettledDueDates,
    isAllowed,
    getDayTotals,
  };
}

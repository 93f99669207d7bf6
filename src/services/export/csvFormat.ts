import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import { formatIsoDate, getLastDay, type DateRange } from '../../domain/dates';
import type { ExportedTransaction } from '../../domain/listing';
import { formatDecimalNaira } from '../../domain/money';
import { getTransactionKind } from '../../domain/transactionKinds';

const COLUMNS = [
  'date',
  'time',
  'type',
  'amount',
  'in',
  'out',
  'quantity',
  'description',
  'category',
  'customer',
  'paymentMethod',
  'source',
] as const;
type CsvRow = Record<(typeof COLUMNS)[number], string | number | null>;

/** Without it, Excel reads the file in the system's code page and corrupts tone marks. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Papa Parse's default pattern misses a formula that has a line break or a leading space. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function formatLines(rows: CsvRow[]): string {
  const lines = Papa.unparse(rows, {
    columns: [...COLUMNS],
    header: false,
    newline: LINE_END,
    escapeFormulae: FORMULA_START,
  });
  return lines + LINE_END;
}

export function formatCsvHeader(t: TFunction): string {
  return BYTE_ORDER_MARK + formatLines([t('csvExport.columns', { returnObjects: true })]);
}

export function formatCsvRows(t: TFunction, transactions: ExportedTransaction[]): string {
  // One look-up per page: a call of `t` per cell would take longer than the rest of the export.
  const labels = t('ledger', { returnObjects: true });
  return formatLines(
    transactions.map((transaction) => ({
      date: formatIsoDate(transaction.occurredAt),
      time: lightFormat(transaction.occurredAt, 'HH:mm'),
      type: labels.kinds[getTransactionKind(transaction)],
      amount: formatDecimalNaira(transaction.amount),
      in: formatDecimalNaira(transaction.inKobo),
      out: formatDecimalNaira(transaction.outKobo),
      quantity: transaction.quantity,
      description: transaction.description,
      category: transaction.category && labels.categories[transaction.category],
      customer: transaction.customerName,
      paymentMethod: transaction.paymentMethod && labels.methods[transaction.paymentMethod],
      source: labels.sources[transaction.source],
    })),
  );
}

export function formatCsvFileName(range: DateRange | null, now: number): string {
  if (range === null) return `jarabook-all-${formatIsoDate(now)}.csv`;
  const firstDate = formatIsoDate(range.start);
  const lastDate = formatIsoDate(getLastDay(range));
  return `jarabook-${firstDate === lastDate ? firstDate : `${firstDate}-to-${lastDate}`}.csv`;
}

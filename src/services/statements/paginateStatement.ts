import type { TFunction } from 'i18next';

import { CELL_PADDING, LINE_HEIGHT } from './statementStyles';
import { describeItem } from '../../domain/describeItem';
import type { Statement, StatementRow } from '../../domain/statement';
import { foldText } from '../../domain/text';
import { getTransactionKind } from '../../domain/transactionKinds';

// Heights are in points, and leave a margin for the longest shop details and for wide letters.
const FIRST_PAGE_ROWS_HEIGHT = 400;
const LATER_PAGE_ROWS_HEIGHT = 600;
const DETAILS_CHARACTERS_PER_LINE = 26;

export interface StatementPage {
  openingKobo: number;
  closingKobo: number;
  rows: (StatementRow & { details: string })[];
}

/**
 * Splits the rows into pages by their estimated height. The print engine's own page breaks
 * could not carry the balance from one page to the next.
 */
export function paginateStatement(t: TFunction, statement: Statement): StatementPage[] {
  let page = createEmptyPage(statement.openingKobo);
  let remainingHeight = FIRST_PAGE_ROWS_HEIGHT;
  const pages = [page];

  for (const row of statement.rows) {
    const details = describeRow(t, row);
    const lineCount = Math.ceil(foldText(details).length / DETAILS_CHARACTERS_PER_LINE);
    const rowHeight = lineCount * LINE_HEIGHT + 2 * CELL_PADDING;
    if (rowHeight > remainingHeight) {
      page = createEmptyPage(page.closingKobo);
      remainingHeight = LATER_PAGE_ROWS_HEIGHT;
      pages.push(page);
    }
    page.rows.push({ ...row, details });
    page.closingKobo = row.runningBalance;
    remainingHeight -= rowHeight;
  }
  return pages;
}

function createEmptyPage(balanceKobo: number): StatementPage {
  return { openingKobo: balanceKobo, closingKobo: balanceKobo, rows: [] };
}

function describeRow(t: TFunction, row: StatementRow): string {
  const kind = getTransactionKind(row);
  const kindLabel = t(`ledger.kinds.${kind}`);
  if (kind === 'credit_sale') return describeItem(row) ?? kindLabel;
  const methodLabel = row.paymentMethod && t(`ledger.methods.${row.paymentMethod}`);
  return methodLabel ? `${kindLabel} (${methodLabel})` : kindLabel;
}

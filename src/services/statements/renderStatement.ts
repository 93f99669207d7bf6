import type { TFunction } from 'i18next';

import { html } from './html';
import { paginateStatement, type StatementPage } from './paginateStatement';
import { renderStatementHeader } from './renderStatementHeader';
import { renderStyles, type StatementFonts } from './statementStyles';
import { formatNaira } from '../../domain/money';
import type { Statement } from '../../domain/statement';
import { formatDate } from '../../i18n/dateFormat';

/** Returns a self-contained HTML document in the language of `t`, with one section per page. */
export function renderStatement(t: TFunction, statement: Statement, fonts: StatementFonts): string {
  const pages = paginateStatement(t, statement);
  const sections = pages.map((page, index) => {
    const position = { isFirst: index === 0, isLast: index === pages.length - 1 };
    const pageLabel = t('statement.page', { pageNumber: index + 1, pageCount: pages.length });
    return html`
      <section>
        ${position.isFirst ? renderStatementHeader(t, statement) : null}
        ${renderTable(t, page, position)}
        <footer class="columns">
          <p>${statement.customer.name}</p>
          <p class="end">${pageLabel}</p>
        </footer>
      </section>
    `;
  });

  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${t('statement.documentTitle')}</title>
        ${renderStyles(fonts)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}

function renderTable(
  t: TFunction,
  { openingKobo, closingKobo, rows }: StatementPage,
  { isFirst, isLast }: { isFirst: boolean; isLast: boolean },
) {
  const openingLabel = t(isFirst ? 'statement.openingBalance' : 'statement.broughtForward');
  const closingLabel = t(isLast ? 'statement.closingBalance' : 'statement.carriedForward');
  return html`
    <table>
      <thead>
        <tr>
          <th>${t('statement.date')}</th>
          <th class="details">${t('statement.details')}</th>
          <th class="amount">${t('statement.debit')}</th>
          <th class="amount">${t('statement.credit')}</th>
          <th class="amount">${t('customers.balance')}</th>
        </tr>
      </thead>
      <tbody>
        ${renderBalanceRow(openingLabel, openingKobo)}
        ${rows.length > 0 ? rows.map((row) => renderRow(t, row)) : renderEmptyRow(t)}
        ${renderBalanceRow(closingLabel, closingKobo)}
      </tbody>
    </table>
  `;
}

function renderRow(t: TFunction, row: StatementPage['rows'][number]) {
  const amount = formatNaira(row.amount);
  return html`
    <tr>
      <td class="secondary">${formatDate(t, row.occurredAt)}</td>
      <td class="details">${row.details}</td>
      <td class="amount">${row.balanceChange > 0 ? amount : null}</td>
      <td class="amount credit">${row.balanceChange < 0 ? amount : null}</td>
      <td class="amount">${formatNaira(row.runningBalance)}</td>
    </tr>
  `;
}

function renderEmptyRow(t: TFunction) {
  return html`
    <tr>
      <td colspan="5" class="secondary">${t('statement.noRecords')}</td>
    </tr>
  `;
}

function renderBalanceRow(label: string, balanceKobo: number) {
  return html`
    <tr class="balance">
      <td colspan="4">${label}</td>
      <td class="amount">${formatNaira(balanceKobo)}</td>
    </tr>
  `;
}

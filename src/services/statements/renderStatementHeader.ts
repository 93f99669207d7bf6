import type { TFunction } from 'i18next';

import { html, type Html } from './html';
import { getLastDay } from '../../domain/dates';
import { formatNaira } from '../../domain/money';
import { formatPhone } from '../../domain/phone';
import { sumBalanceChanges, type Statement } from '../../domain/statement';
import { formatDate } from '../../i18n/dateFormat';

/** The top of the first page: the shop, the customer, the totals and how to pay. */
export function renderStatementHeader(t: TFunction, statement: Statement): Html {
  const { profile, customer, range } = statement;
  const instructions =
    profile.paymentInstructions && t('shop.howToPayLine', { text: profile.paymentInstructions });

  return html`
    <header class="columns">
      <div>
        <h2>${profile.name ?? t('common.appName')}</h2>
        ${renderPhone(profile.phone)}
      </div>
      <div class="end">
        <h1>${t('statement.documentTitle')}</h1>
        <p class="secondary">${formatDate(t, range.start)} – ${formatDate(t, getLastDay(range))}</p>
      </div>
    </header>
    <div class="customer">
      <p class="secondary">${t('transaction.customer')}</p>
      <strong>${customer.name}</strong>
      ${renderPhone(customer.phone)}
    </div>
    ${renderTotals(t, statement)}
    ${instructions && html`<p class="instructions">${instructions}</p>`}
  `;
}

function renderPhone(phone: string | null) {
  return phone && html`<p class="secondary">${formatPhone(phone)}</p>`;
}

function renderTotals(t: TFunction, { openingKobo, closingKobo, rows }: Statement) {
  const { debitKobo, creditKobo } = sumBalanceChanges(rows);
  const closingLabel = t(closingKobo < 0 ? 'statement.overpaid' : 'statement.closingBalance');
  return html`
    <dl>
      <div>${renderTotal(t('statement.openingBalance'), openingKobo)}</div>
      <div>${renderTotal(t('statement.debit'), debitKobo)}</div>
      <div>${renderTotal(t('statement.credit'), creditKobo)}</div>
      <div class="closing">${renderTotal(closingLabel, Math.abs(closingKobo))}</div>
    </dl>
  `;
}

function renderTotal(label: string, amountKobo: number) {
  return html`
    <dt>${label}</dt>
    <dd>${formatNaira(amountKobo)}</dd>
  `;
}

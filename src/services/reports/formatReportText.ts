import type { TFunction } from 'i18next';

import { formatNaira } from '../../domain/money';
import type { Report } from '../../domain/reports/report';
import { formatPeriod } from '../../i18n/dateFormat';

const formatLine = (label: string, amountKobo: number) => `${label}: ${formatNaira(amountKobo)}`;
const addHeading = (heading: string, lines: string[]) =>
  lines.length > 0 ? [heading, ...lines] : [];

/** Writes a report as a plain message. Its dates are absolute, since it may be read much later. */
export function formatReportText(t: TFunction, report: Report, shopName: string | null): string {
  const { period, range, totals, credit, methods, categories, bestSellers } = report;
  const paragraphs = [
    [shopName ?? t('common.appName'), formatPeriod(t, period, range)],
    [
      formatLine(t('ledger.in'), totals.inKobo),
      formatLine(t('ledger.out'), totals.outKobo),
      formatLine(t('reports.net'), totals.netKobo),
    ],
    [
      formatLine(t('reports.creditGiven'), credit.givenKobo),
      formatLine(t('reports.paidBack'), credit.paidBackKobo),
    ],
    addHeading(
      t('reports.methodsTitle'),
      methods.map((row) => formatLine(t(`ledger.methods.${row.method}`), row.netKobo)),
    ),
    addHeading(
      t('reports.categoriesTitle'),
      categories.map((row) => formatLine(t(`ledger.categories.${row.category}`), row.amountKobo)),
    ),
    addHeading(
      t('reports.bestSellersTitle'),
      bestSellers.map((row) => formatLine(row.description, row.amountKobo)),
    ),
  ];

  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

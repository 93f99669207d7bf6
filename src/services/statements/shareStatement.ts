import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { TFunction } from 'i18next';

import { renderStatement } from './renderStatement';
import type { AppDependencies } from '../../device/dependencies';
import { formatIsoDate, getLastDay } from '../../domain/dates';
import type { Statement } from '../../domain/statement';
import { foldText } from '../../domain/text';

export async function shareStatement(
  { pdfSharing }: Pick<AppDependencies, 'pdfSharing'>,
  t: TFunction,
  statement: Statement,
): Promise<void> {
  const fonts = {
    regular: await pdfSharing.readFont(Inter_400Regular),
    semibold: await pdfSharing.readFont(Inter_600SemiBold),
  };
  await pdfSharing.sharePdf({
    fileName: buildFileName(t, statement),
    html: renderStatement(t, statement, fonts),
  });
}

/** `statement-ada-okafor-2027-01-09.pdf`. Only ASCII letters and digits of the name are kept. */
function buildFileName(t: TFunction, { customer, range }: Statement): string {
  const title = `${t('statement.title')} ${customer.name} ${formatIsoDate(getLastDay(range))}`;
  return `${foldText(title).replace(/[^a-z0-9]+/g, '-')}.pdf`;
}

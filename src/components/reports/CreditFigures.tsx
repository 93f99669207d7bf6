import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportFigure } from './ReportFigure';
import type { CreditTotals } from '../../domain/reports/report';
import { Card } from '../ui/Card';

export function CreditFigures({ credit }: { credit: CreditTotals }) {
  const { t } = useTranslation();
  const { givenKobo, paidBackKobo } = credit;
  return (
    <View className="flex-row gap-3">
      <Card className="flex-1 px-3.5 py-2.5">
        <ReportFigure label={t('reports.creditGiven')} amountKobo={givenKobo} color="warning" />
      </Card>
      <Card className="flex-1 px-3.5 py-2.5">
        <ReportFigure label={t('reports.paidBack')} amountKobo={paidBackKobo} color="positive" />
      </Card>
    </View>
  );
}

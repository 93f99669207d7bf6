import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ReportFigure } from './ReportFigure';
import type { CreditTotals } from '../../domain/reports/report';
import { Card } from '../ui/Card';

/** Above this font scale, half of the screen's width would shrink an amount below its label's size. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export function CreditFigures({ credit }: { credit: CreditTotals }) {
  const { t } = useTranslation();
  const { givenKobo, paidBackKobo } = credit;
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const cardClassName = `px-3.5 py-2.5 ${isStacked ? '' : 'flex-1'}`;
  return (
    <View className={`gap-3 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      <Card className={cardClassName}>
        <ReportFigure label={t('reports.creditGiven')} amountKobo={givenKobo} color="warning" />
      </Card>
      <Card className={cardClassName}>
        <ReportFigure label={t('reports.paidBack')} amountKobo={paidBackKobo} color="positive" />
      </Card>
    </View>
  );
}

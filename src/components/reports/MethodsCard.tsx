import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSection } from './ReportSection';
import type { MethodTotals } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { MAX_TITLE_FONT_SCALE } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { NumericText } from '../ui/NumericText';

const METHOD_TILES = {
  cash: { icon: 'cash', tone: 'positive' },
  transfer: { icon: 'swap-horizontal', tone: 'brand' },
  pos: { icon: 'card', tone: 'brand' },
} as const;

export function MethodsCard({ methods }: { methods: MethodTotals[] }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const cashKobo = methods.find(({ method }) => method === 'cash')?.netKobo ?? 0;

  return (
    <ReportSection title={t('reports.methodsTitle')}>
      {methods.map((totals) => (
        <MethodRow key={totals.method} {...totals} />
      ))}
      {cashKobo !== 0 && (
        <View className="px-3.5 pb-1.5 pt-0.5">
          <Notice
            tone="brand"
            icon="file-tray"
            message={t(cashKobo > 0 ? 'reports.drawerIncrease' : 'reports.drawerDecrease', {
              amount: formatAmount(Math.abs(cashKobo)),
            })}
          />
        </View>
      )}
    </ReportSection>
  );
}

function MethodRow({ method, inKobo, outKobo, netKobo }: MethodTotals) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  return (
    <View className="flex-row items-center gap-3 px-3.5 py-2.5">
      <IconTile {...METHOD_TILES[method]} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {t(`ledger.methods.${method}`)}
          </AppText>
          <NumericText>{formatAmount(netKobo)}</NumericText>
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          <NumericText
            variant="caption"
            weight="regular"
            color="hint"
          >{`${t('ledger.in')} ${formatAmount(inKobo)}`}</NumericText>
          <NumericText
            variant="caption"
            weight="regular"
            color="hint"
          >{`${t('ledger.out')} ${formatAmount(outKobo)}`}</NumericText>
        </View>
      </View>
    </View>
  );
}

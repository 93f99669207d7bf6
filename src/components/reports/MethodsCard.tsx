import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSection } from './ReportSection';
import type { MethodTotals } from '../../domain/reports/report';
import { useFormatters } from '../../hooks/useFormatters';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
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
      {methods.map(({ method, inKobo, outKobo, netKobo }) => (
        <ListRow
          key={method}
          leading={<IconTile {...METHOD_TILES[method]} />}
          title={t(`ledger.methods.${method}`)}
          subtitle={[
            `${t('ledger.in')} ${formatAmount(inKobo)}`,
            `${t('ledger.out')} ${formatAmount(outKobo)}`,
          ].join('\n')}
          value={<NumericText>{formatAmount(netKobo)}</NumericText>}
        />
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

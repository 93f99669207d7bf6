import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BotDebtRow } from './BotDebtRow';
import { BotStatusCard } from './BotStatusCard';
import { NoBotDebtsView } from './NoBotDebtsView';
import { useBotImport } from './useBotImport';
import type { BotDebt } from '../../domain/bot/debts';
import type { Customer } from '../../domain/records';
import type { BotRefreshQuery } from '../../hooks/botQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';
import { VirtualList } from '../ui/VirtualList';

interface Props {
  debts: BotDebt[];
  customers: Customer[];
  refreshQuery: BotRefreshQuery;
}

export function BotDebtList({ debts, customers, refreshQuery }: Props) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { plan, checkedDebts, toggleDebt, toggleAllDebts, openOptions, importDebts, isImporting } =
    useBotImport(debts, customers);
  if (plan.length === 0) return <NoBotDebtsView refreshQuery={refreshQuery} />;

  const checkedCount = checkedDebts.length;
  const checkedKobo = checkedDebts.reduce((sum, debt) => sum + debt.amount, 0);
  const toggleAllButton = plan.some((planned) => planned.customer !== null) && (
    <TextButton
      label={t(checkedCount > 0 ? 'bot.selectNone' : 'bot.selectAll')}
      onPress={toggleAllDebts}
    />
  );

  return (
    <>
      <VirtualList
        data={plan}
        keyExtractor={(planned) => planned.debt.externalId}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2.5 pt-4">
            <BotStatusCard refreshQuery={refreshQuery} />
            <SectionHeader
              title={t('bot.waiting', { count: plan.length })}
              action={toggleAllButton}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === plan.length - 1}>
            <BotDebtRow planned={item} onToggle={toggleDebt} onOpenOptions={openOptions} />
          </CardSegment>
        )}
      />
      <BottomBar>
        <Button
          icon={isNarrowScreen ? undefined : 'download-outline'}
          label={
            checkedCount > 0
              ? t('bot.importChecked', { count: checkedCount, amount: formatAmount(checkedKobo) })
              : t('bot.import')
          }
          isBusy={isImporting}
          isDisabled={checkedCount === 0}
          onPress={importDebts}
        />
      </BottomBar>
    </>
  );
}

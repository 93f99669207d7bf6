import { useTranslation } from 'react-i18next';

import { LastSaveBar } from '../../components/openingBalances/LastSaveBar';
import { OpeningBalanceFields } from '../../components/openingBalances/OpeningBalanceFields';
import { useOpeningBalanceForm } from '../../components/openingBalances/useOpeningBalanceForm';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { Transaction } from '../../domain/records';
import { useOpeningBalanceSummary } from '../../hooks/customerQueries';
import { useFormatters } from '../../hooks/useFormatters';
import type { StackScreenProps } from '../../navigation/routes';

export function OpeningBalancesScreen({ navigation }: StackScreenProps<'OpeningBalances'>) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { form, submit, isSubmitting, lastSave, undoLastSave } = useOpeningBalanceForm();
  const summaryQuery = useOpeningBalanceSummary();
  const summary = summaryQuery.data;
  const lastSavedRow = summary?.latestRows.find(({ id }) => lastSave?.transactionIds.includes(id));
  const subtitle = summary?.rowCount
    ? t('openingBalances.total', {
        count: summary.rowCount,
        amount: formatAmount(summary.totalKobo),
      })
    : undefined;

  return (
    <Screen>
      <ScreenHeader
        title={t('openingBalances.title')}
        subtitle={subtitle}
        onBack={navigation.goBack}
      />
      {lastSavedRow && <LastSaveBar transaction={lastSavedRow} onUndo={undoLastSave} />}
      <ScrollBody>
        {!lastSave && <Notice icon="book" tone="brand" message={t('openingBalances.hint')} />}
        <OpeningBalanceFields form={form} onSubmit={submit} />
        <QueryView query={summaryQuery} isInScrollBody>
          {({ latestRows }) => latestRows.length > 0 && <LatestRows rows={latestRows} />}
        </QueryView>
      </ScrollBody>
      <BottomBar>
        <Button
          icon="checkmark"
          tone="warning"
          label={t('openingBalances.saveAndNext')}
          isBusy={isSubmitting}
          onPress={submit}
        />
      </BottomBar>
    </Screen>
  );
}

function LatestRows({ rows }: { rows: Transaction[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('openingBalances.latest')} />
      <ListCard>
        {rows.map((row) => (
          <TransactionRow key={row.id} transaction={row} showsDay />
        ))}
      </ListCard>
    </>
  );
}

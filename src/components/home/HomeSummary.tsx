import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomePrompt } from './HomePrompt';
import { LatestRecords } from './LatestRecords';
import { TotalOwedCard } from './TotalOwedCard';
import { useTodaySummary } from '../../hooks/transactionQueries';
import { NewPhoneButton } from '../backup/NewPhoneButton';
import { AddRecordButtons } from '../transactions/AddRecordButtons';
import { EmptyMessage } from '../ui/EmptyView';
import { QueryView } from '../ui/QueryView';

export function HomeSummary() {
  const { t } = useTranslation();
  const summaryQuery = useTodaySummary();

  return (
    <QueryView query={summaryQuery} isInScrollBody>
      {({ totals, debts, latestTransactions }) => (
        <>
          <TotalOwedCard summary={debts} />
          {latestTransactions.length === 0 && <NewPhoneButton />}
          {totals.rowCount === 0 && (
            <View className="py-3">
              <EmptyMessage
                title={t('home.emptyTitle')}
                message={t(latestTransactions.length === 0 ? 'home.firstSale' : 'home.newDay')}
              >
                <AddRecordButtons />
              </EmptyMessage>
            </View>
          )}
          {latestTransactions.length > 0 && <HomePrompt />}
          <LatestRecords transactions={latestTransactions} />
        </>
      )}
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewPhoneButton } from '../../components/backup/NewPhoneButton';
import { ActionTiles } from '../../components/home/ActionTiles';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomePrompt } from '../../components/home/HomePrompt';
import { LatestRecords } from '../../components/home/LatestRecords';
import { TotalOwedCard } from '../../components/home/TotalOwedCard';
import { HomeNoteBar } from '../../components/notes/HomeNoteBar';
import { AddRecordButtons } from '../../components/transactions/AddRecordButtons';
import { EmptyMessage } from '../../components/ui/EmptyView';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useTodaySummary } from '../../hooks/transactionQueries';
import type { TabScreenProps } from '../../navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const summaryQuery = useTodaySummary();

  return (
    <Screen>
      <HomeHeader totals={summaryQuery.isSuccess ? summaryQuery.data.totals : undefined} />
      <ScrollBody>
        <ActionTiles />
        <HomeNoteBar />
        <QueryView query={summaryQuery} isInScrollBody>
          {({ totals, debts, latestTransactions }) => (
            <>
              <TotalOwedCard
                summary={debts}
                onPress={() => navigation.navigate('Customers', { filter: 'all' })}
              />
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
              <LatestRecords
                transactions={latestTransactions}
                onSeeAll={() => navigation.navigate('History', {})}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

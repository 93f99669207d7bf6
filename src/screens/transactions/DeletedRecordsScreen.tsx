import { useTranslation } from 'react-i18next';

import { DeletedTransactionList } from '../../components/transactions/DeletedTransactionList';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useDeletedTransactionPages } from '../../hooks/transactionQueries';
import type { StackScreenProps } from '../../navigation/routes';

export function DeletedRecordsScreen({ navigation }: StackScreenProps<'DeletedRecords'>) {
  const { t } = useTranslation();
  const pagesQuery = useDeletedTransactionPages();

  return (
    <Screen>
      <ScreenHeader title={t('deletedRecords.title')} onBack={navigation.goBack} />
      <QueryView query={pagesQuery}>
        {({ pages }) =>
          pages[0]?.rows.length ? (
            <DeletedTransactionList
              transactions={pages.flatMap((page) => page.rows)}
              onEndReached={pagesQuery.loadNextPage}
            />
          ) : (
            <EmptyView
              icon="trash"
              title={t('deletedRecords.emptyTitle')}
              message={t('deletedRecords.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

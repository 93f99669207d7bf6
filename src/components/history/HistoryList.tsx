import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalsBadges } from './TotalsBadges';
import type { TransactionFilter } from '../../domain/listing';
import { useHistoryPages } from '../../hooks/transactionQueries';
import type { HistoryPage } from '../../services/ledger/readHistoryPage';
import { AddRecordButtons } from '../transactions/AddRecordButtons';
import { DayGroupedList } from '../transactions/DayGroupedList';
import { TransactionRow } from '../transactions/TransactionRow';
import { EmptyView } from '../ui/EmptyView';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryView } from '../ui/QueryView';

interface Props {
  filter: TransactionFilter;
  onResetFilter: () => void;
}

/** Memoized, so that typing a search does not re-render the rows. */
export const HistoryList = memo(function HistoryList({ filter, onResetFilter }: Props) {
  const { t } = useTranslation();
  const pagesQuery = useHistoryPages(filter);

  function renderPages({ pages }: { pages: HistoryPage[] }) {
    // The pages of the previous filter stay on screen until those of the new one arrive.
    const loadedFilter = pages[0]?.filter ?? filter;
    if (pages[0]?.rows.length) {
      const totalsByDay = new Map(pages.flatMap((page) => page.dayTotals));
      return (
        <DayGroupedList
          key={JSON.stringify(loadedFilter)}
          pages={pages}
          Row={TransactionRow}
          renderDaySummary={(day) => {
            const totals = totalsByDay.get(day);
            return totals && <TotalsBadges totals={totals} />;
          }}
          onEndReached={pagesQuery.loadNextPage}
        />
      );
    }
    if (Object.values(loadedFilter).some(Boolean)) return <NoMatchView onReset={onResetFilter} />;
    return (
      <EmptyView icon="receipt" title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
        <AddRecordButtons />
      </EmptyView>
    );
  }

  return <QueryView query={pagesQuery}>{renderPages}</QueryView>;
});

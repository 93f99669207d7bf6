import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '../../components/history/DateRangeSheet';
import { HistoryFilterChips } from '../../components/history/HistoryFilterChips';
import { HistoryList } from '../../components/history/HistoryList';
import { useHistoryFilter } from '../../components/history/useHistoryFilter';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useOpenSheet } from '../../components/ui/SheetProvider';
import { expandToWholeDays, type DateRange } from '../../domain/dates';
import type { TabScreenProps } from '../../navigation/routes';

export function HistoryScreen({ navigation, route: { params } }: TabScreenProps<'History'>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { filter, updateFilter, searchText, setSearchText } = useHistoryFilter(params);
  const resetFilter = useCallback(() => navigation.replaceParams({}), [navigation]);
  const dayRange = filter.range ? expandToWholeDays(filter.range) : null;

  // Only a report opens History with a range.
  const isOpenedFromReport = Boolean(params?.range);
  const returnToReport = () => navigation.navigate('Reports', undefined, { merge: true });

  async function chooseRange() {
    const range = await openSheet<DateRange | null>((close) => (
      <DateRangeSheet initialRange={dayRange} onDone={close} />
    ));
    if (range !== undefined) updateFilter({ range });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('history.title')}
        onBack={isOpenedFromReport ? returnToReport : undefined}
        actions={
          <>
            <IconButton
              icon="calendar-outline"
              label={t('history.chooseDates')}
              onPress={() => void chooseRange()}
            />
            <IconButton
              icon="share-outline"
              label={t('csvExport.title')}
              onPress={() =>
                navigation.navigate('Export', dayRange ? { range: dayRange } : undefined)
              }
            />
          </>
        }
      >
        <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <HistoryFilterChips filter={filter} onChange={updateFilter} />
      <HistoryList filter={filter} onResetFilter={resetFilter} />
    </Screen>
  );
}

import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '../../components/history/DateRangeSheet';
import { HistoryFilterChips } from '../../components/history/HistoryFilterChips';
import { HistoryList } from '../../components/history/HistoryList';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useOpenSheet } from '../../components/ui/SheetProvider';
import type { DateRange } from '../../domain/dates';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { TabScreenProps } from '../../navigation/routes';

const SEARCH_DELAY_MS = 200;

/** The filter lives in the route's parameters, so that another screen can open a selection. */
export function HistoryScreen({ navigation, route: { params } }: TabScreenProps<'History'>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const filter = useMemo(() => ({ ...params, search }), [params, search]);

  const resetFilter = useCallback(() => {
    setSearchText('');
    navigation.replaceParams({});
  }, [navigation]);

  async function chooseRange() {
    const range = await openSheet<DateRange | null>((close) => (
      <DateRangeSheet initialRange={filter.range ?? null} onDone={close} />
    ));
    if (range !== undefined) navigation.setParams({ range });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('history.title')}
        actions={
          <IconButton
            icon="calendar-outline"
            label={t('history.chooseDates')}
            onPress={() => void chooseRange()}
          />
        }
      >
        <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <HistoryFilterChips filter={filter} onChange={navigation.setParams} />
      <HistoryList filter={filter} onResetFilter={resetFilter} />
    </Screen>
  );
}

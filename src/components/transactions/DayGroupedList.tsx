import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { groupRowsByDay, type DayListItem } from '../../domain/dayGroups';
import type { Page } from '../../domain/listing';
import type { Transaction } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/CardSegment';
import { VirtualList } from '../ui/VirtualList';

interface Props<Item> {
  pages: Page<Item>[];
  Row: ComponentType<{ transaction: Item }>;
  /** Scrolls with the rows, above the first day. */
  header?: ReactElement;
  renderDaySummary?: (day: number) => ReactNode;
  onEndReached: () => void;
}

/** Transactions in one card per day, under sticky day headers. */
export function DayGroupedList<Item extends Transaction>(props: Props<Item>) {
  const { pages, Row, header, renderDaySummary, onEndReached } = props;
  const { formatDay } = useFormatters();
  const items = useMemo(() => groupRowsByDay(pages.flatMap((page) => page.rows)), [pages]);
  const headerIndices = useMemo(
    () => items.flatMap((item, index) => (item.kind === 'day' ? [index] : [])),
    [items],
  );

  function renderItem({ item }: { item: DayListItem<Item> }) {
    return item.kind === 'row' ? (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <Row transaction={item.row} />
      </CardSegment>
    ) : (
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 bg-background px-4 py-2.5">
        <AppText role="heading" variant="small" weight="semibold" maxFontSizeMultiplier={1.5}>
          {formatDay(item.day)}
        </AppText>
        {renderDaySummary?.(item.day)}
      </View>
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      stickyHeaderIndices={headerIndices}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

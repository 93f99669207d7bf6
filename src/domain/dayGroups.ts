import { getDayStart } from './dates';

export type DayListItem<Row> =
  | { kind: 'day'; key: string; day: number }
  | { kind: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

/** Puts a header before each local day of `rows`, which are sorted by time. */
export function groupRowsByDay<Row extends { id: string; occurredAt: number }>(
  rows: Row[],
): DayListItem<Row>[] {
  const datedRows = rows.map((row) => ({ row, day: getDayStart(row.occurredAt) }));
  return datedRows.flatMap(({ row, day }, index) => {
    const isFirst = datedRows[index - 1]?.day !== day;
    const isLast = datedRows[index + 1]?.day !== day;
    const item: DayListItem<Row> = { kind: 'row', key: row.id, row, isFirst, isLast };
    return isFirst ? [{ kind: 'day', key: String(day), day }, item] : [item];
  });
}

import { runTransaction, type Database, type Executor } from '../database/connection.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import {
  findBusinessProfile,
  forceIndexOrder,
  listCustomers,
  listTransactions,
  listVoiceNotes,
  type KeysetRange,
} from './restoreQueries.js';
import { COLLECTIONS, type Collection, type RestorePage, type RestoreQuery } from './schemas.js';

type RecordLists = { [Name in Collection]: RestorePage[Name][number][] };

const LIST_QUERIES: {
  [Name in Collection]: (executor: Executor, range: KeysetRange) => Promise<RecordLists[Name]>;
} = { transactions: listTransactions, voiceNotes: listVoiceNotes, customers: listCustomers };

/** Appends the records in `range` to `lists`, and returns whether the collection has more. */
async function appendRecords<Name extends Collection>(
  executor: Executor,
  lists: RecordLists,
  collection: Name,
  range: KeysetRange,
): Promise<boolean> {
  const records = await LIST_QUERIES[collection](executor, { ...range, limit: range.limit + 1 });
  lists[collection].push(...records.slice(0, range.limit));
  return records.length > range.limit;
}

export function readRestorePage(
  database: Database,
  userId: string,
  query: RestoreQuery,
): Promise<RestorePage> {
  let cursor = query.cursor ? decodeCursor(query.cursor) : null;
  const remainingCollections = COLLECTIONS.slice(
    cursor ? COLLECTIONS.indexOf(cursor.collection) : 0,
  );

  return runTransaction(database, async (transaction) => {
    await forceIndexOrder(transaction);
    const lists: RecordLists = { transactions: [], voiceNotes: [], customers: [] };
    let limit = query.limit;
    let hasMore = false;

    for (const collection of remainingCollections) {
      const afterId = cursor?.collection === collection ? cursor.id : null;
      hasMore = await appendRecords(transaction, lists, collection, { userId, afterId, limit });
      limit -= lists[collection].length;
      const lastRecord = lists[collection].at(-1);
      if (lastRecord) cursor = { collection, id: lastRecord.id };
      if (hasMore) break;
    }

    return {
      ...lists,
      businessProfile: await findBusinessProfile(transaction, userId),
      nextCursor: hasMore && cursor ? encodeCursor(cursor) : null,
    };
  });
}

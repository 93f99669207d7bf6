import { raw, type Sql } from 'sql-template-tag';

import { listFields, type Collection } from '../../domain/backup/pages';

export interface BackedUpTable {
  collection: Collection;
  live: Sql;
  staged: Sql;
  replaced: Sql;
  /** The columns that a newer version of a row overwrites. */
  versionColumns: string[];
  /** Those, with the ones that a row keeps whichever version wins. */
  allColumns: string[];
}

function describeTable(
  collection: Collection,
  { derivedColumns = [], keptColumns = [] }: { derivedColumns?: string[]; keptColumns?: string[] },
): BackedUpTable {
  const versionColumns = [...listFields(collection), ...derivedColumns].filter(
    (column) => column !== 'id',
  );
  return {
    collection,
    live: raw(collection),
    staged: raw(`staged_${collection}`),
    replaced: raw(`replaced_${collection}`),
    versionColumns,
    allColumns: ['id', ...versionColumns, ...keptColumns],
  };
}

export const CUSTOMERS = describeTable('customers', { derivedColumns: ['searchKey'] });
export const VOICE_NOTES = describeTable('voiceNotes', { keptColumns: ['localPath', 'remoteKey'] });

/** Each table comes before the tables that refer to it. */
export const BACKED_UP_TABLES = [
  CUSTOMERS,
  VOICE_NOTES,
  describeTable('transactions', { derivedColumns: ['searchKey'] }),
  describeTable('businessProfile', {}),
];

export function joinColumns(columns: string[], prefix = ''): Sql {
  return raw(columns.map((column) => prefix + column).join(', '));
}

// `staged_*` holds a backup while it downloads, and `replaced_*` the rows that a replace removed.
// Both have the columns of their table and none of its constraints.
const COPY_TABLES = ['customers', 'transactions', 'voiceNotes', 'businessProfile'].flatMap(
  (table) =>
    [`staged_${table}`, `replaced_${table}`].map(
      (copy) => `
      CREATE TABLE ${copy} AS SELECT * FROM ${table} WHERE FALSE;
      CREATE UNIQUE INDEX ${copy}ById ON ${copy} (id);`,
    ),
);

export const BACKUP_SCHEMA = `
${COPY_TABLES.join('')}

-- The pending rows when a replace began. Any other pending row was saved during its download.
CREATE TABLE replaceableVersions (
  id TEXT NOT NULL,
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (id, updatedAt)
) STRICT, WITHOUT ROWID;

CREATE INDEX customersPending ON customers (pending) WHERE pending = 1;
CREATE INDEX transactionsPending ON transactions (pending) WHERE pending = 1;
CREATE INDEX voiceNotesPending ON voiceNotes (pending) WHERE pending = 1;
CREATE INDEX voiceNotesNotUploaded
  ON voiceNotes (pending) WHERE remoteKey IS NULL AND localPath IS NOT NULL;

-- The account that these records belong to. It commits together with the pending marks.
CREATE TABLE ledgerOwner (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  userId TEXT,
  -- These two instants are by the server's clock.
  lastBackupAt INTEGER,
  undoExpiresAt INTEGER,
  -- 1 from a sign-in until the merchant has answered the restore offer.
  isOfferOpen INTEGER NOT NULL DEFAULT 0,
  -- 1 until the tokens of an earlier install have been removed.
  isNewInstall INTEGER NOT NULL DEFAULT 1
) STRICT;

INSERT INTO ledgerOwner (id) VALUES (1);
`;

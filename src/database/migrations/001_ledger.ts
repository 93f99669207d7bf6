// Instants are milliseconds since the Unix epoch and amounts are kobo.
// `pending` is 1 until the server has acknowledged the row's current `updatedAt`.
// `searchKey` is the row's name or description after `foldText`.
export const LEDGER_SCHEMA = `
CREATE TABLE customers (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  searchKey TEXT NOT NULL,
  phone TEXT,
  dueDate TEXT,
  language TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  pending INTEGER NOT NULL DEFAULT 1,
  -- Derived from the customer's transactions by every write that touches one.
  balance INTEGER NOT NULL DEFAULT 0,
  debtStartedAt INTEGER,
  lastCreditAt INTEGER,
  lastPaymentAt INTEGER
) STRICT;

CREATE INDEX customersBySearchKey ON customers (searchKey) WHERE deletedAt IS NULL;

CREATE TABLE transactions (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('sale', 'expense', 'credit_sale', 'payment', 'write_off')),
  amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 10000000000),
  description TEXT NOT NULL CHECK (length(description) <= 140),
  searchKey TEXT NOT NULL,
  quantity REAL CHECK (quantity > 0),
  category TEXT,
  paymentMethod TEXT CHECK (paymentMethod IN ('cash', 'transfer', 'pos')),
  customerId TEXT REFERENCES customers (id) DEFERRABLE INITIALLY DEFERRED,
  occurredAt INTEGER NOT NULL,
  -- No foreign key: a backup can hold a transaction whose voice note was never uploaded.
  voiceNoteId TEXT,
  source TEXT NOT NULL CHECK (source IN ('manual', 'note', 'bot', 'opening_balance')),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  pending INTEGER NOT NULL DEFAULT 1,
  -- Orders a credit sale before a payment with the same occurredAt.
  tieRank INTEGER GENERATED ALWAYS AS (type <> 'credit_sale'),
  -- A restored expense may have no category.
  expenseCategory TEXT GENERATED ALWAYS AS (iif(type = 'expense', coalesce(category, 'other'), NULL)),
  balanceChange INTEGER GENERATED ALWAYS AS (
    CASE
      WHEN customerId IS NULL THEN 0
      WHEN type = 'credit_sale' OR (type = 'expense' AND category = 'refund') THEN amount
      WHEN type IN ('payment', 'write_off') THEN -amount
      ELSE 0
    END
  )
) STRICT;

-- Each list reads one of these in ledger order. Columns after id let a scan skip the table.
CREATE INDEX transactionsByTime
  ON transactions (occurredAt, tieRank, createdAt, id, customerId, searchKey, type, amount)
  WHERE deletedAt IS NULL;
CREATE INDEX transactionsByType
  ON transactions (
    type, occurredAt, tieRank, createdAt, id,
    amount, source, customerId, searchKey, quantity, description
  )
  WHERE deletedAt IS NULL;
CREATE INDEX transactionsByCategory
  ON transactions (expenseCategory, occurredAt, tieRank, createdAt, id)
  WHERE deletedAt IS NULL AND expenseCategory IS NOT NULL;
CREATE INDEX transactionsByCustomer
  ON transactions (
    customerId, deletedAt, occurredAt, tieRank, createdAt, id, type, source, balanceChange
  )
  WHERE customerId IS NOT NULL;
-- Lets a report group a year's rows by payment method without sorting them.
CREATE INDEX transactionsByMethod
  ON transactions (coalesce(paymentMethod, 'cash'), occurredAt, type, amount)
  WHERE deletedAt IS NULL;
CREATE INDEX openingBalances
  ON transactions (type, createdAt) WHERE source = 'opening_balance' AND deletedAt IS NULL;
CREATE INDEX transactionsByDeletion ON transactions (deletedAt, id) WHERE deletedAt IS NOT NULL;
CREATE INDEX transactionsByVoiceNote ON transactions (voiceNoteId) WHERE voiceNoteId IS NOT NULL;

CREATE TABLE voiceNotes (
  id TEXT PRIMARY KEY,
  -- A file name only, because the document directory moves when iOS updates the app.
  localPath TEXT,
  durationMs INTEGER NOT NULL CHECK (durationMs BETWEEN 0 AND 60000),
  remoteKey TEXT,
  uploaded INTEGER GENERATED ALWAYS AS (remoteKey IS NOT NULL),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  pending INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE businessProfile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT,
  phone TEXT,
  paymentInstructions TEXT,
  updatedAt INTEGER NOT NULL,
  pending INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE botDebts (
  externalId TEXT PRIMARY KEY,
  customerName TEXT NOT NULL,
  phone TEXT,
  amount INTEGER NOT NULL,
  note TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'imported', 'skipped'))
) STRICT;
`;

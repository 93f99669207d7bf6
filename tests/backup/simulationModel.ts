/**
 * What each account must and may hold, from what the merchants did. It shares no code with the app.
 * A version is `{ id, type, customerId, amount, isDeleted, updatedAt }`.
 */
export function createAccountModel() {
  const allowedVersions = [];
  const requiredUpdatedAt = new Map();

  return {
    /** The merchant has put these versions in the account's ledger. */
    allowVersions: (versions) => allowedVersions.push(...versions),

    /** The app has said that these versions are backed up. */
    requireVersions(versions) {
      for (const { id, updatedAt } of versions) {
        requiredUpdatedAt.set(id, Math.max(updatedAt, requiredUpdatedAt.get(id) ?? -Infinity));
      }
    },

    /** Returns the ids that `versions` lacks, or holds older than a required version. */
    findLostIds(versions) {
      const storedUpdatedAt = new Map(versions.map(({ id, updatedAt }) => [id, updatedAt]));
      return [...requiredUpdatedAt]
        .filter(([id, updatedAt]) => (storedUpdatedAt.get(id) ?? -Infinity) < updatedAt)
        .map(([id]) => id);
    },

    /** Returns the versions that are duplicates under a new id, altered or another account's. */
    findForeignVersions(versions) {
      const allowedKeys = new Set(allowedVersions.map(getVersionKey));
      return versions.filter((version) => !allowedKeys.has(getVersionKey(version)));
    },
  };
}

function getVersionKey({ id, type, customerId, amount, isDeleted, updatedAt }) {
  return [id, type, customerId, amount, Boolean(isDeleted), updatedAt].join();
}

export function calculateBalance(versions, customerId) {
  return versions
    .filter((version) => version.customerId === customerId && !version.isDeleted)
    .reduce((sum, { type, amount }) => sum + (type === 'credit_sale' ? amount : -amount), 0);
}

export const PLURAL_SUFFIX = /_(one|other)$/;

/** Flattens a catalog to `[key, text]` pairs. */
export function listCatalogEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listCatalogEntries(value, `${prefix}${key}.`),
  );
}

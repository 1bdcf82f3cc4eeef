import { getSearchKey, getSearchTerms } from './searchKey';
import { separateTokyoSuffix } from './separateTokyoSuffix';

function compareByNameKey(first, second) {
  if (first.nameKey === second.nameKey) return 0;
  return first.nameKey < second.nameKey ? -1 : 1;
}

function createEntry(store) {
  const nameKey = getSearchKey(store.name);
  // No term contains a space, so no term matches across the name and the address.
  const searchText = separateTokyoSuffix(`${nameKey} ${getSearchKey(store.address)}`);
  return { store, nameKey, searchText };
}

/** Computes the search keys of `stores` and sorts them by name. Call it once per catalog. */
export function buildStoreIndex(stores) {
  return stores.map(createEntry).sort(compareByNameKey);
}

/** Returns the stores whose name or address contains every term of `query`, in name order. */
export function findStores(storeIndex, query) {
  let entries = storeIndex;
  for (const term of getSearchTerms(query).map(separateTokyoSuffix)) {
    entries = entries.filter((entry) => entry.searchText.includes(term));
  }
  return entries.map((entry) => entry.store);
}

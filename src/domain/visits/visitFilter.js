import { getSearchKey, getSearchTerms } from '../search/searchKey';

export function buildStoreNameIndex(stores) {
  return stores.map((store) => ({ storeId: store.id, nameKey: getSearchKey(store.name) }));
}

/** Returns each term of `query` with the ids of the stores whose name contains it. */
export function buildFilterTerms(storeNameIndex, query) {
  return getSearchTerms(query).map((key) => ({
    key,
    storeIds: storeNameIndex
      .filter(({ nameKey }) => nameKey.includes(key))
      .map(({ storeId }) => storeId),
  }));
}

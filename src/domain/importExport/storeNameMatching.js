import { getSearchKey } from '../search/searchKey';

// People omit these marks, and Shift_JIS turns some of them into similar ones (～ into 〜).
const PUNCTUATION = /\(r\)|[®・.!'’"()「」~〜‐–—―−-]/g;
const STORE_SUFFIX = '店';
const MIN_PARTIAL_KEY_LENGTH = 2;
const MAX_PARTIAL_KEY_LENGTH = 100;

function getFullKey(name) {
  return getSearchKey(name).replace(PUNCTUATION, '');
}

function removeStoreSuffix(fullKey) {
  return fullKey.endsWith(STORE_SUFFIX) ? fullKey.slice(0, -1) : fullKey;
}

/** Returns the key that all spellings of a store's name share, with or without a final 店. */
export function getStoreNameKey(name) {
  return removeStoreSuffix(getFullKey(name));
}

export function buildStoreNameIndex(stores) {
  const entries = stores.map((store) => ({ store, fullKey: getFullKey(store.name) }));
  const storesByKey = new Map();
  for (const { store, fullKey } of entries) {
    const key = removeStoreSuffix(fullKey);
    if (!storesByKey.has(key)) storesByKey.set(key, []);
    storesByKey.get(key).push(store);
  }
  return { entries, storesByKey, joinedKeys: entries.map((entry) => entry.fullKey).join('\n') };
}

/** Returns the stores whose name contains `fullKey`. */
function findContainingStores({ entries, joinedKeys }, fullKey) {
  // One native search avoids a loop over the catalog for nearly every name.
  if (!joinedKeys.includes(fullKey)) return [];
  return entries.filter((entry) => entry.fullKey.includes(fullKey)).map((entry) => entry.store);
}

/**
 * Returns the stores with the longest name that `fullKey` contains. The name must be followed by 店
 * or by nothing, so 自由が丘駅前店 does not contain 自由が丘店.
 */
function findContainedStores({ storesByKey }, fullKey) {
  let longestKey = '';
  for (let end = 1; end <= fullKey.length; end += 1) {
    if (end < fullKey.length && fullKey[end] !== STORE_SUFFIX) continue;
    for (let start = 0; end - start > longestKey.length; start += 1) {
      const key = fullKey.slice(start, end);
      if (storesByKey.has(key)) longestKey = key;
    }
  }
  return longestKey === '' ? [] : storesByKey.get(longestKey);
}

function filterByPrefecture(stores, prefectureCode) {
  if (prefectureCode === null) return stores;
  return stores.filter((store) => store.prefectureCode === prefectureCode);
}

function findPartialMatches(nameIndex, fullKey, prefectureCode) {
  if (fullKey.length < MIN_PARTIAL_KEY_LENGTH || fullKey.length > MAX_PARTIAL_KEY_LENGTH) return [];
  const stores = filterByPrefecture(findContainingStores(nameIndex, fullKey), prefectureCode);
  if (stores.length > 0) return stores;
  return filterByPrefecture(findContainedStores(nameIndex, fullKey), prefectureCode);
}

/**
 * Returns `{ storeId }` when exactly one store has `name` and, unless it is null, `prefectureCode`.
 * Otherwise returns `{ suggestedStoreId }`, which is null unless there is a single best candidate.
 */
export function matchStoreName(nameIndex, name, prefectureCode) {
  const fullKey = getFullKey(name);
  const sameNameStores = nameIndex.storesByKey.get(removeStoreSuffix(fullKey)) ?? [];
  const matches = filterByPrefecture(sameNameStores, prefectureCode);
  if (matches.length === 1) return { storeId: matches[0].id };
  if (matches.length > 1) return { suggestedStoreId: null };

  const partialMatches = findPartialMatches(nameIndex, fullKey, prefectureCode);
  const candidates = partialMatches.length > 0 ? partialMatches : sameNameStores;
  return { suggestedStoreId: candidates.length === 1 ? candidates[0].id : null };
}

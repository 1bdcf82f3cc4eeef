/** Returns `store.id`, with a suffix if `usedIds` has it, and adds the result to `usedIds`. */
export function reserveStoreId(store, usedIds) {
  let id = store.id;
  while (usedIds.has(id)) id = `${id}:${store.sourceId}`;
  usedIds.add(id);
  return id;
}

import { createStore } from 'zustand';

function indexStores(stores) {
  return { stores, storesById: new Map(stores.map((store) => [store.id, store])) };
}

function indexStatistics(statistics) {
  return new Map(statistics.map((row) => [row.storeId, row]));
}

/** Creates the in-memory state. SQLite stays the source of truth for `catalog` and `visits`. */
export function createAppState({ stores, sync, statistics, settings }) {
  return {
    catalog: createStore(() => ({ ...indexStores(stores), sync })),
    // `revision` increases with every change to the visits, which makes open screens query again.
    visits: createStore(() => ({
      statisticsByStoreId: indexStatistics(statistics),
      visitedStoreIds: new Set(statistics.map((row) => row.storeId)),
      revision: 0,
    })),
    settings: createStore(() => settings),
    session: createStore(() => ({
      isOffline: false,
      position: null,
      mapStyleOverride: null,
      celebration: null,
    })),
  };
}

export function setStores(state, stores) {
  state.catalog.setState(indexStores(stores));
}

/** Replaces the rows of `storeIds`. A store that has no row in `statistics` becomes unvisited. */
export function updateStatistics(state, storeIds, statistics) {
  state.visits.setState((previous) => {
    const statisticsByStoreId = new Map(previous.statisticsByStoreId);
    for (const storeId of storeIds) statisticsByStoreId.delete(storeId);
    for (const row of statistics) statisticsByStoreId.set(row.storeId, row);
    // An unchanged set keeps its identity, so that a return visit does not rebuild the markers.
    const hasSameStores =
      statisticsByStoreId.size === previous.visitedStoreIds.size &&
      statistics.every((row) => previous.visitedStoreIds.has(row.storeId));
    const visitedStoreIds = hasSameStores
      ? previous.visitedStoreIds
      : new Set(statisticsByStoreId.keys());
    return { statisticsByStoreId, visitedStoreIds, revision: previous.revision + 1 };
  });
}

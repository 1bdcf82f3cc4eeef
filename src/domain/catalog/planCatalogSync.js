import { AppError } from '../errors/AppError';
import { reserveStoreId } from './reserveStoreId';
import { isOpen } from './storeStatus';

// A chain of this size closes a few stores a month, so more than this suggests a partial feed.
const MAX_CLOSED_COUNT = 50;
const MAX_CLOSED_FRACTION = 0.1;

const FEED_FIELDS = ['name', 'address', 'prefectureCode', 'lat', 'lng', 'officialUrl', 'status'];

function assertPlausibleClosures({ openCount, missingCount, closedCount, acceptedClosedCount }) {
  if (closedCount <= MAX_CLOSED_COUNT || closedCount <= openCount * MAX_CLOSED_FRACTION) return;

  const message = `feed would close ${closedCount} of ${openCount} open stores`;
  const options = { details: { closedCount } };
  if (missingCount > openCount / 2) throw new AppError('different_feed', message, options);
  if (closedCount > acceptedClosedCount) throw new AppError('mass_closure', message, options);
}

/**
 * Compares a parsed feed with the current catalog and returns the stores to upsert. A store that
 * reopens counts as added. Throws when the feed is empty or closes implausibly many stores.
 */
export function planCatalogSync(currentStores, { stores, rejectedRows }, acceptedClosedCount = 0) {
  if (stores.length === 0) {
    throw new AppError('invalid_feed', `feed has no valid row (${rejectedRows.length} rejected)`);
  }

  const currentBySourceId = new Map(currentStores.map((store) => [store.sourceId, store]));
  const usedIds = new Set(currentStores.map((store) => store.id));
  const listedSourceIds = new Set([...stores, ...rejectedRows].map((row) => row.sourceId));
  const openStores = currentStores.filter(isOpen);
  const missingStores = openStores.filter((store) => !listedSourceIds.has(store.sourceId));

  const changedStores = missingStores.map((store) => ({ ...store, status: 'closed' }));
  for (const store of stores) {
    const current = currentBySourceId.get(store.sourceId);
    if (!current) {
      changedStores.push({ ...store, id: reserveStoreId(store, usedIds) });
    } else if (FEED_FIELDS.some((field) => store[field] !== current[field])) {
      changedStores.push({ ...store, id: current.id });
    }
  }

  const wasOpen = (store) => isOpen(currentBySourceId.get(store.sourceId));
  const addedCount = changedStores.filter((store) => isOpen(store) && !wasOpen(store)).length;
  const closedCount = changedStores.filter((store) => !isOpen(store) && wasOpen(store)).length;
  assertPlausibleClosures({
    openCount: openStores.length,
    missingCount: missingStores.length,
    closedCount,
    acceptedClosedCount,
  });

  return {
    changedStores,
    addedCount,
    closedCount,
    rejectedCount: rejectedRows.length,
    storeCount: openStores.length + addedCount - closedCount,
  };
}

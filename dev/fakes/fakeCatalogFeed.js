import { AppError } from '../../src/domain/errors/AppError';

/** Serves `stores` after `delayMs`, or fails with `errorCode`. All three can be reassigned. */
export function createFakeCatalogFeed({ stores = [], errorCode = null, delayMs = 0 } = {}) {
  const feed = {
    stores,
    errorCode,
    delayMs,
    requestCount: 0,
    async fetchFeed() {
      feed.requestCount += 1;
      if (feed.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, feed.delayMs));
      if (feed.errorCode) throw new AppError(feed.errorCode, `Fake feed failed: ${feed.errorCode}`);
      return feed.stores;
    },
  };
  return feed;
}

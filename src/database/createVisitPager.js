import { listVisitPage } from './visitPageRepository';

const PAGE_SIZE = 30;

/**
 * Returns a function that gives the first `pageCount` pages of the visits that match `filter`. It
 * queries only the rows that it lacks, unless `revision` shows that the visits have changed.
 */
export function createVisitPager(filter) {
  let cache = { revision: null, visits: [] };

  return async function loadPages(connection, { pageCount, revision }) {
    const cachedVisits = cache.revision === revision ? cache.visits : [];
    const visitCount = pageCount * PAGE_SIZE;
    // One extra row shows whether a next page exists.
    const limit = Math.max(visitCount + 1 - cachedVisits.length, 0);
    const page = await listVisitPage(connection, filter, { lastVisit: cachedVisits.at(-1), limit });
    cache = { revision, visits: cachedVisits.concat(page) };
    return {
      visits: cache.visits.slice(0, visitCount),
      pageCount,
      hasNextPage: cache.visits.length > visitCount,
    };
  };
}

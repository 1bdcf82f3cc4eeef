import { useCallback, useMemo, useState } from 'react';
import { createVisitPager } from '../database/createVisitPager';
import { useVisitQuery } from './useVisitQuery';

/** Pages through the visits that match the memoized `filter` of listVisitPage. */
export function usePagedVisits(filter) {
  const loadPages = useMemo(() => createVisitPager(filter), [filter]);
  const [request, setRequest] = useState({ filter, pageCount: 1 });
  const pageCount = request.filter === filter ? request.pageCount : 1;

  const { data, hasFailed, retryQuery } = useVisitQuery(
    useCallback(
      (connection, revision) => loadPages(connection, { pageCount, revision }),
      [loadPages, pageCount]
    )
  );

  function loadNextPage() {
    if (data?.hasNextPage) setRequest({ filter, pageCount: data.pageCount + 1 });
  }

  return { visits: data?.visits, hasFailed, retryQuery, loadNextPage };
}

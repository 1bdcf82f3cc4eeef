import { useCallback } from 'react';
import { countVisitsStoredAfter } from '../database/statisticsRepository';
import { useVisitQuery } from './useVisitQuery';

/** Returns how many visits were added or edited after `instant`, and 0 while that is unknown. */
export function useNewerVisitCount(instant) {
  const query = useCallback((connection) => countVisitsStoredAfter(connection, instant), [instant]);
  return useVisitQuery(query).data ?? 0;
}

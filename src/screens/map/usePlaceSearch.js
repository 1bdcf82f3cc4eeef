import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStores } from '../../hooks/useCatalog';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback';
import { useServices, useSessionState } from '../../providers/AppContextProvider';

const SEARCH_DELAY_MS = 150;

/** `response` is `{ places }`, `{ error }`, or null while the query is empty. */
export function usePlaceSearch() {
  const { placeSearch } = useServices();
  const stores = useStores();
  const isOffline = useSessionState((session) => session.isOffline);
  const [response, setResponse] = useState(null);
  const latestQueryRef = useRef('');

  const runSearch = useCallback(
    async (query, searchedStores) => {
      const nextResponse = await placeSearch.searchPlaces(query, searchedStores).then(
        (places) => ({ places }),
        (error) => ({ error })
      );
      if (query === latestQueryRef.current) setResponse(nextResponse);
    },
    [placeSearch]
  );
  const scheduleSearch = useDebouncedCallback(runSearch, SEARCH_DELAY_MS);

  function changeQuery(text) {
    const query = text.trim();
    latestQueryRef.current = query;
    if (query === '') {
      scheduleSearch.cancel();
      setResponse(null);
    } else {
      scheduleSearch(query, stores);
    }
  }

  // Replaces "Search needs a connection" with the results on reconnection.
  const repeatSearch = useEffectEvent(() => changeQuery(latestQueryRef.current));
  useEffect(() => {
    if (!isOffline) repeatSearch();
  }, [isOffline]);

  return { response, changeQuery, getQuery: () => latestQueryRef.current };
}

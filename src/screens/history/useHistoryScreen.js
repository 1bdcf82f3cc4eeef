import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { buildFilterTerms, buildStoreNameIndex } from '../../domain/visits/visitFilter';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useHasVisits, useStores } from '../../hooks/useCatalog';

const NO_FILTER = { terms: [] };

export function useHistoryScreen() {
  const stores = useStores();
  const hasVisits = useHasVisits();
  const isFocused = useIsFocused();
  const [isSearching, setIsSearching] = useState(false);
  const [query, setQuery] = useState('');

  const storeNameIndex = useMemo(
    () => (isSearching ? buildStoreNameIndex(stores) : []),
    [isSearching, stores]
  );
  const filter = useMemo(
    () => (query === '' ? NO_FILTER : { terms: buildFilterTerms(storeNameIndex, query) }),
    [storeNameIndex, query]
  );

  const closeSearch = useCallback(() => {
    setIsSearching(false);
    setQuery('');
  }, []);
  useBackHandler(isFocused && isSearching, closeSearch);
  // Deleting the last visit hides the field, and its query would filter the next visit out.
  if (isSearching && !hasVisits) closeSearch();

  return {
    filter,
    query,
    setQuery,
    isSearching,
    openSearch: () => setIsSearching(true),
    closeSearch,
  };
}

import { useState } from 'react';
import { DEFAULT_STORE_FILTERS } from '../../domain/catalog/storeList';

/** Another screen can navigate here with a `tab`, or with `filters` for the Store list. */
export function useSearchScreen(routeParams) {
  const [tab, setTab] = useState('stores');
  const [filters, setFilters] = useState(DEFAULT_STORE_FILTERS);
  const [preferredSort, setPreferredSort] = useState('distance');
  // The search field is uncontrolled, so replacing its text takes a new key.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [appliedParams, setAppliedParams] = useState(undefined);

  function showStores(nextFilters) {
    setTab('stores');
    setFilters({ ...DEFAULT_STORE_FILTERS, ...nextFilters });
    setSearchFieldKey(searchFieldKey + 1);
  }

  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams?.tab) setTab(routeParams.tab);
    if (routeParams?.filters) showStores(routeParams.filters);
  }

  return {
    tab,
    setTab,
    showStores,
    filters,
    updateFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
    preferredSort,
    setPreferredSort,
    searchFieldKey,
  };
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { createDraft } from '../../actions/drafts';
import { findStoresWithinRadius } from '../../domain/map/nearbyStores';
import { useStores } from '../../hooks/useCatalog';
import { useAppContext } from '../../providers/AppContextProvider';

const DEFAULT_RADIUS_METERS = 300;
const WIDE_RADIUS_METERS = 1000;

/** Closed stores are listed too, since a manual check-in often records a past visit. */
export function useManualCheckInScreen(position) {
  const context = useAppContext();
  const navigation = useNavigation();
  const stores = useStores();
  const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);
  const rows = useMemo(
    () => findStoresWithinRadius(stores, position, radiusMeters),
    [stores, position, radiusMeters]
  );

  function selectStore(store) {
    const draft = createDraft(context, { storeId: store.id, source: 'manual' });
    navigation.replace('CheckIn', { draft });
  }

  return {
    rows,
    radiusMeters,
    canWiden: radiusMeters < WIDE_RADIUS_METERS,
    widenRadius: () => setRadiusMeters(WIDE_RADIUS_METERS),
    selectStore,
  };
}

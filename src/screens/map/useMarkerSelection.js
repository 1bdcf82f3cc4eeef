import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { STREET_ZOOM } from '../../constants/zoomLevels';

const ZOOM_STEP = 3;
// Below STREET_ZOOM, because the camera can stop slightly short of its target.
const MIN_CHOOSER_ZOOM = STREET_ZOOM - 0.5;

/** `storeId` and `candidateIds` outlast their sheet, which shows them while it slides away. */
export function useMarkerSelection(mapRef) {
  const navigation = useNavigation();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const [storeId, setStoreId] = useState(null);
  const [candidateIds, setCandidateIds] = useState([]);

  const closeSheet = useCallback(() => setVisibleSheet(null), []);
  useEffect(() => navigation.addListener('blur', closeSheet), [navigation, closeSheet]);

  const selectStore = useCallback((selectedStoreId) => {
    Keyboard.dismiss();
    setStoreId(selectedStoreId);
    setVisibleSheet('marker');
  }, []);

  const handleMapPress = useCallback(() => {
    Keyboard.dismiss();
    closeSheet();
  }, [closeSheet]);

  const handleMarkersPress = useCallback(
    ({ storeIds, lat, lng, zoom }) => {
      if (storeIds.length === 1) {
        // Centring keeps the marker clear of the sheet.
        mapRef.current.moveCamera({ lat, lng });
        selectStore(storeIds[0]);
      } else if (zoom < MIN_CHOOSER_ZOOM) {
        closeSheet();
        mapRef.current.moveCamera({ lat, lng, zoom: Math.min(zoom + ZOOM_STEP, STREET_ZOOM) });
      } else {
        setCandidateIds(storeIds);
        setVisibleSheet('chooser');
      }
    },
    [mapRef, selectStore, closeSheet]
  );

  function showStore({ id, lat, lng }) {
    mapRef.current.moveCamera({ lat, lng, zoom: STREET_ZOOM });
    selectStore(id);
  }

  return {
    visibleSheet,
    storeId,
    candidateIds,
    selectStore,
    showStore,
    closeSheet,
    handleMapPress,
    handleMarkersPress,
  };
}

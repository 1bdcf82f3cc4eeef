import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { reportError } from '../../actions/diagnostics';
import { updateSettings } from '../../actions/settings';
import { PLACE_ZOOM, STREET_ZOOM } from '../../constants/zoomLevels';
import { matchesVisitFilter } from '../../domain/catalog/storeStatus';
import { buildMarkers } from '../../domain/map/markers';
import { useVisitedStoreIds, useStores } from '../../hooks/useCatalog';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback';
import { useMapStyle } from '../../hooks/useMapStyle';
import {
  useAppContext,
  useSessionState,
  useSettingsState,
} from '../../providers/AppContextProvider';
import { useMarkerSelection } from './useMarkerSelection';

const CAMERA_WRITE_DELAY_MS = 500;

function useMarkers(selectedStoreId) {
  const stores = useStores();
  const visitedStoreIds = useVisitedStoreIds();
  const markerFilter = useSettingsState((settings) => settings.markerFilter);
  // Search can select a store that the filter hides. Other selections must not rebuild the markers.
  const isSelectionHidden = !matchesVisitFilter(markerFilter, visitedStoreIds.has(selectedStoreId));
  const extraStoreId = isSelectionHidden ? selectedStoreId : null;
  return useMemo(
    () => buildMarkers(stores, visitedStoreIds, markerFilter, extraStoreId),
    [stores, visitedStoreIds, markerFilter, extraStoreId]
  );
}

/** Nothing subscribes to `lastCamera`, so panning renders nothing. */
function usePersistedCamera() {
  const context = useAppContext();
  const [initialCamera] = useState(() => context.state.settings.getState().lastCamera);
  const persistCamera = useCallback(
    (lastCamera) =>
      updateSettings(context, { lastCamera }).catch((error) =>
        reportError(context, 'settings_write_failed', error)
      ),
    [context]
  );
  return {
    initialCamera,
    onCameraChange: useDebouncedCallback(persistCamera, CAMERA_WRITE_DELAY_MS),
  };
}

export function useMapScreen() {
  const navigation = useNavigation();
  const mapRef = useRef(null);
  const selection = useMarkerSelection(mapRef);
  const selectedStoreId = selection.visibleSheet === 'marker' ? selection.storeId : null;
  const markers = useMarkers(selectedStoreId);
  const camera = usePersistedCamera();
  const [mapStyle] = useMapStyle();
  const userPosition = useSessionState((session) => session.position);
  const isOffline = useSessionState((session) => session.isOffline);

  const openManualCheckIn = useCallback(
    (position) => navigation.navigate('ManualCheckIn', { position }),
    [navigation]
  );

  function showPlace({ lat, lng, storeId }) {
    mapRef.current.moveCamera({ lat, lng, zoom: PLACE_ZOOM });
    if (storeId) selection.selectStore(storeId);
  }

  function showPosition({ lat, lng }) {
    mapRef.current.moveCamera({ lat, lng, zoom: STREET_ZOOM });
  }

  const mapProps = {
    ref: mapRef,
    markers,
    mapStyle,
    userPosition,
    isOffline,
    selectedStoreId,
    onMarkersPress: selection.handleMarkersPress,
    onPress: selection.handleMapPress,
    onLongPress: openManualCheckIn,
    ...camera,
  };
  return { mapProps, selection, showPlace, showPosition };
}

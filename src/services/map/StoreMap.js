import { Camera, MapView } from '@rnmapbox/maps';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM } from '../../constants/map';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../providers/ThemeProvider';
import { getMarkerLayers, getSelectionLayers, getUserPositionLayers } from '../../styles/mapLayers';
import CircleSource from './CircleSource';
import { getJapanCamera } from './japanCamera';
import { getPressedStoreIds, getSelectionShape, getUserPositionShape } from './mapFeatures';
import { useMapboxSetup } from './useMapboxSetup';
import { useStyleFallback } from './useStyleFallback';

const LABEL_LOCALE = { locale: 'ja' };
// Beside the logo, which leaves the right corner to the location button.
const ATTRIBUTION_LEFT = 96;

function toCameraStop({ lat, lng, zoom }) {
  return { centerCoordinate: [lng, lat], zoomLevel: zoom };
}

function toPosition([lng, lat]) {
  return { lat, lng };
}

function StoreMap({
  markers,
  selectedStoreId = null,
  mapStyle = 'standard',
  initialCamera = null,
  userPosition = null,
  isInteractive = true,
  isOffline = false,
  bottomInset = 0,
  onMarkersPress,
  onPress,
  onLongPress,
  onCameraChange,
  ref,
}) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { isReady, hasToken } = useMapboxSetup();
  const styleProps = useStyleFallback({ mapStyle, isOffline, hasToken });

  const [defaultCamera, setDefaultCamera] = useState(
    () => initialCamera ?? getJapanCamera(Dimensions.get('window'))
  );
  const cameraRef = useRef(null);
  const zoomRef = useRef(defaultCamera.zoom);

  useImperativeHandle(ref, () => ({
    moveCamera({ lat, lng, zoom = zoomRef.current }) {
      // Camera mounts only after the setup and the first layout.
      if (!cameraRef.current) {
        setDefaultCamera({ lat, lng, zoom });
        return;
      }
      cameraRef.current.setCamera({
        ...toCameraStop({ lat, lng, zoom }),
        animationMode: isMotionReduced ? 'none' : 'flyTo',
        animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
      });
    },
  }));

  const handleMarkersPress = useCallback(
    ({ features, coordinates }) => {
      const position = { lat: coordinates.latitude, lng: coordinates.longitude };
      const storeIds = getPressedStoreIds(features, position);
      onMarkersPress?.({ storeIds, ...position, zoom: zoomRef.current });
    },
    [onMarkersPress]
  );

  function handleCameraChanged({ properties }) {
    zoomRef.current = properties.zoom;
  }

  function handleMapIdle({ properties }) {
    onCameraChange?.({ ...toPosition(properties.center), zoom: properties.zoom });
  }

  const selectionShape = useMemo(
    () => getSelectionShape(markers, selectedStoreId),
    [markers, selectedStoreId]
  );
  const userPositionShape = useMemo(() => getUserPositionShape(userPosition), [userPosition]);
  const ornamentBottom = bottomInset + SPACING.sm;

  return (
    <View
      testID={isInteractive ? 'store-map' : 'store-map-static'}
      style={[styles.map, { backgroundColor: colors.mapWater }]}
    >
      {isReady && (
        <MapView
          {...styleProps}
          style={styles.map}
          projection="mercator"
          localizeLabels={LABEL_LOCALE}
          // An Android SurfaceView is faster, but a card's rounded corners cannot clip it.
          surfaceView={isInteractive}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          logoPosition={{ bottom: ornamentBottom, left: SPACING.sm }}
          attributionPosition={{ bottom: ornamentBottom, left: ATTRIBUTION_LEFT }}
          onPress={() => onPress?.()}
          onLongPress={({ geometry }) => onLongPress?.(toPosition(geometry.coordinates))}
          onCameraChanged={handleCameraChanged}
          onMapIdle={handleMapIdle}
        >
          <Camera
            ref={cameraRef}
            defaultSettings={toCameraStop(defaultCamera)}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
          />
          <CircleSource
            id="markers"
            shape={markers}
            getLayers={getMarkerLayers}
            onPress={handleMarkersPress}
          />
          <CircleSource id="selection" shape={selectionShape} getLayers={getSelectionLayers} />
          <CircleSource
            id="user-position"
            shape={userPositionShape}
            getLayers={getUserPositionLayers}
          />
        </MapView>
      )}
    </View>
  );
}

export default memo(StoreMap);

const styles = StyleSheet.create({
  map: { flex: 1 },
});

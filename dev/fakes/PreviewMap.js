import maplibregl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM } from '../../src/constants/map';
import { MIN_TARGET_SIZE } from '../../src/constants/theme';
import { useTheme } from '../../src/providers/ThemeProvider';
import { getJapanCamera } from '../../src/services/map/japanCamera';
import { getPressedStoreIds } from '../../src/services/map/mapFeatures';
import { buildPreviewStyle, drawGridImage } from './previewMapStyle';

const LONG_PRESS_MS = 500;

function findMarkersAt(map, { x, y }) {
  const radius = MIN_TARGET_SIZE / 2;
  const hitbox = [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ];
  return map.queryRenderedFeatures(hitbox).filter((feature) => feature.source === 'markers');
}

/** MapLibre has no long press event, and reports the release of a long press as a click. */
function addPressListeners(map, { onPress, onLongPress }) {
  let timer;
  let isLongPress = false;

  function cancelTimer() {
    clearTimeout(timer);
  }

  function startTimer(event) {
    cancelTimer();
    isLongPress = false;
    timer = setTimeout(() => {
      isLongPress = true;
      onLongPress(event);
    }, LONG_PRESS_MS);
  }

  for (const type of ['mousedown', 'touchstart']) map.on(type, startTimer);
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove']) {
    map.on(type, cancelTimer);
  }
  map.on('click', (event) => {
    if (!isLongPress) onPress(event);
  });
}

/**
 * StoreMap for the browser. It always draws the bundled style, whatever `mapStyle` is.
 * Do not wrap it in `memo`: React 19.2 does not update the effect events of a memoized component.
 */
export default function PreviewMap({
  markers,
  selectedStoreId = null,
  initialCamera = null,
  userPosition = null,
  isInteractive = true,
  onMarkersPress,
  onPress,
  onLongPress,
  onCameraChange,
  ref,
}) {
  const { colors } = useTheme();
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const style = useMemo(
    () => buildPreviewStyle({ colors, markers, selectedStoreId, userPosition }),
    [colors, markers, selectedStoreId, userPosition]
  );

  const handlePress = useEffectEvent(({ target: map, point, lngLat: { lat, lng } }) => {
    const storeIds = getPressedStoreIds(findMarkersAt(map, point), { lat, lng });
    if (storeIds.length > 0) onMarkersPress?.({ storeIds, lat, lng, zoom: map.getZoom() });
    else onPress?.();
  });
  const handleLongPress = useEffectEvent(({ lngLat: { lat, lng } }) => onLongPress?.({ lat, lng }));
  const handleMoveEnd = useEffectEvent(({ target: map }) => {
    const { lat, lng } = map.getCenter();
    onCameraChange?.({ lat, lng, zoom: map.getZoom() });
  });

  const createMap = useEffectEvent((container) => {
    const size = { width: container.clientWidth, height: container.clientHeight };
    const { lat, lng, zoom } = initialCamera ?? getJapanCamera(size);
    return new maplibregl.Map({
      container,
      style,
      center: [lng, lat],
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      interactive: isInteractive,
      attributionControl: false,
    });
  });

  useEffect(() => {
    const map = createMap(containerRef.current);
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.once('style.load', () => {
      map.addImage('grid', drawGridImage());
      setIsLoaded(true);
    });
    map.on('moveend', (event) => handleMoveEnd(event));
    addPressListeners(map, {
      onPress: (event) => handlePress(event),
      onLongPress: (event) => handleLongPress(event),
    });
    mapRef.current = map;
    // Browser tests project coordinates and count features through this property.
    containerRef.current.maplibreMap = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    // Once a style has loaded, setStyle applies only the differences.
    if (isLoaded) mapRef.current.setStyle(style);
  }, [isLoaded, style]);

  useImperativeHandle(ref, () => ({
    moveCamera({ lat, lng, zoom = mapRef.current.getZoom() }) {
      mapRef.current.flyTo({ center: [lng, lat], zoom, duration: CAMERA_ANIMATION_MS });
    },
  }));

  return (
    <View
      ref={containerRef}
      testID={isInteractive ? 'store-map' : 'store-map-static'}
      style={[styles.map, { backgroundColor: colors.mapWater }]}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

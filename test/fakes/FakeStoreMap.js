import { useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

/**
 * A plain view with a button for each marker, labelled "visited marker <storeId>" or "unvisited
 * marker <storeId>". The view carries the map's props and its `camera`, for fireEvent and assertions.
 */
export default function FakeStoreMap({ ref, markers, isInteractive = true, ...mapProps }) {
  const [camera, setCamera] = useState(mapProps.initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
  if (!isInteractive) return <View testID="store-map-static" camera={camera} />;

  return (
    <View testID="store-map" camera={camera} {...mapProps}>
      {markers.features.map(({ properties: { storeId, isVisited }, geometry }) => {
        const [lng, lat] = geometry.coordinates;
        return (
          <Pressable
            key={storeId}
            aria-label={`${isVisited ? 'visited' : 'unvisited'} marker ${storeId}`}
            onPress={() => mapProps.onMarkersPress({ storeIds: [storeId], lat, lng, zoom: 16 })}
          />
        );
      })}
    </View>
  );
}

// A stand-in for @rnmapbox/maps. Like the native view, it detaches every source until the current
// style has loaded. Tests load a style by firing `didFinishLoadingStyle` on the map view.
import { createContext, useContext, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const StyleLoadedContext = createContext(false);

export const StyleURL = {
  Street: 'mapbox://styles/mapbox/streets-v11',
  Satellite: 'mapbox://styles/mapbox/satellite-v9',
  SatelliteStreet: 'mapbox://styles/mapbox/satellite-streets-v11',
};

export const setAccessToken = jest.fn(async (token) => token);
export const setTelemetryEnabled = jest.fn();
export const setCamera = jest.fn();
export const recordSourceRender = jest.fn();

export function MapView({ children, onDidFinishLoadingStyle, ...props }) {
  const style = props.styleURL ?? props.styleJSON;
  const [loadedStyle, setLoadedStyle] = useState(null);
  if (loadedStyle !== null && loadedStyle !== style) setLoadedStyle(null);

  function handleStyleLoad() {
    setLoadedStyle(style);
    onDidFinishLoadingStyle();
  }

  return (
    <View testID="map-view" {...props} onDidFinishLoadingStyle={handleStyleLoad}>
      <StyleLoadedContext value={loadedStyle === style}>{children}</StyleLoadedContext>
    </View>
  );
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setCamera }));
  return <View testID="camera" {...props} />;
}

export function ShapeSource({ id, ...props }) {
  recordSourceRender(id);
  return useContext(StyleLoadedContext) ? <View testID={`source-${id}`} {...props} /> : null;
}

export function CircleLayer({ id, ...props }) {
  return <View testID={`layer-${id}`} {...props} />;
}

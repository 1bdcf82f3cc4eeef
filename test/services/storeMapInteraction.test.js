import { recordSourceRender, setAccessToken, setCamera } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { getJapanCamera } from '../../src/services/map/japanCamera';
import {
  fireMapEvent,
  getMapView,
  GINZA_MARKER,
  renderStoreMap,
  rerenderStoreMap,
  SHIMBASHI_MARKER,
} from './renderStoreMap';

jest.mock('@rnmapbox/maps', () => require('./mocks/mapbox'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: 'pk.test' } } }));

async function renderLoadedMap(props) {
  await renderStoreMap(props);
  fireMapEvent('didFinishLoadingStyle');
}

beforeEach(() => jest.clearAllMocks());

describe('markers', () => {
  test('a press reports each store once, nearest first', async () => {
    const onMarkersPress = jest.fn();
    await renderLoadedMap({ onMarkersPress });
    fireMapEvent('cameraChanged', { properties: { zoom: 11 } });

    fireEvent(screen.getByTestId('source-markers'), 'press', {
      features: [GINZA_MARKER, SHIMBASHI_MARKER, GINZA_MARKER],
      coordinates: { latitude: 35.667, longitude: 139.759 },
    });

    expect(onMarkersPress).toHaveBeenCalledWith({
      storeIds: ['shimbashi', 'ginza'],
      lat: 35.667,
      lng: 139.759,
      zoom: 11,
    });
  });

  test('the hitbox is 44 points at a pixel ratio of 2', async () => {
    await renderLoadedMap();

    expect(screen.getByTestId('source-markers')).toHaveProp(
      'hitbox',
      Platform.select({ ios: { width: 44, height: 44 }, android: { width: 88, height: 88 } })
    );
  });

  test('layers receive their paint properties in camel case', async () => {
    await renderLoadedMap();

    expect(screen.getByTestId('layer-visited-markers')).toHaveStyle({
      circleColor: '#277049',
      circleStrokeColor: '#ffffff',
    });
  });

  test('the selection holds only the selected marker', async () => {
    await renderLoadedMap({ selectedStoreId: 'ginza' });

    expect(screen.getByTestId('source-selection').props.shape.features).toEqual([GINZA_MARKER]);
  });

  test('selecting a marker does not render the other markers again', async () => {
    await renderLoadedMap();
    recordSourceRender.mockClear();

    await rerenderStoreMap({ selectedStoreId: 'ginza' });

    expect(recordSourceRender.mock.calls).toEqual([['selection']]);
  });

  test('the user position is drawn at its coordinates', async () => {
    await renderLoadedMap({ userPosition: { lat: 35, lng: 139 } });

    const [feature] = screen.getByTestId('source-user-position').props.shape.features;
    expect(feature.geometry.coordinates).toEqual([139, 35]);
  });
});

describe('camera', () => {
  test('starts at initialCamera', async () => {
    await renderStoreMap({ initialCamera: { lat: 35, lng: 139, zoom: 12 } });

    expect(screen.getByTestId('camera')).toHaveProp('defaultSettings', {
      centerCoordinate: [139, 35],
      zoomLevel: 12,
    });
  });

  test('fits Japan into a map of 390 by 844 points', () => {
    expect(getJapanCamera({ width: 390, height: 844 })).toEqual({
      lat: expect.closeTo(37.2, 1),
      lng: expect.closeTo(136.7, 1),
      zoom: expect.closeTo(3.84, 2),
    });
  });

  test('uses the minimum zoom for a map that is smaller than the fit padding', () => {
    expect(getJapanCamera({ width: 0, height: 0 }).zoom).toBeCloseTo(2.5);
  });

  test('reports its position only when it stops', async () => {
    const onCameraChange = jest.fn();
    await renderLoadedMap({ onCameraChange });

    fireMapEvent('cameraChanged', { properties: { center: [138, 34], zoom: 8 } });
    fireMapEvent('mapIdle', { properties: { center: [139, 35], zoom: 9 } });

    expect(onCameraChange.mock.calls).toEqual([[{ lat: 35, lng: 139, zoom: 9 }]]);
  });

  test('keeps the zoom level when moveCamera has none', async () => {
    const ref = createRef();
    await renderLoadedMap({ ref });
    fireMapEvent('cameraChanged', { properties: { zoom: 11 } });

    ref.current.moveCamera({ lat: 35, lng: 139 });

    expect(setCamera).toHaveBeenCalledWith(
      expect.objectContaining({ centerCoordinate: [139, 35], zoomLevel: 11 })
    );
  });

  test('applies a move that was requested before the map mounted', async () => {
    let finishSetup;
    setAccessToken.mockReturnValueOnce(new Promise((resolve) => (finishSetup = resolve)));
    const ref = createRef();
    await renderStoreMap({ ref });

    act(() => ref.current.moveCamera({ lat: 35, lng: 139, zoom: 13 }));
    await act(async () => finishSetup());

    expect(screen.getByTestId('camera')).toHaveProp('defaultSettings', {
      centerCoordinate: [139, 35],
      zoomLevel: 13,
    });
  });
});

test('a long press reports its coordinates', async () => {
  const onLongPress = jest.fn();
  await renderLoadedMap({ onLongPress });

  fireMapEvent('longPress', { geometry: { type: 'Point', coordinates: [139, 35] } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 35, lng: 139 });
});

test('the logo and the attribution stay above bottomInset', async () => {
  await renderStoreMap({ bottomInset: 100 });

  expect(getMapView().props.logoPosition.bottom).toBe(108);
  expect(getMapView().props.attributionPosition.bottom).toBe(108);
});

test('rotation and pitch are disabled', async () => {
  await renderStoreMap();

  expect(getMapView().props).toMatchObject({ rotateEnabled: false, pitchEnabled: false });
});

test('a map that is not interactive neither pans nor zooms', async () => {
  await renderStoreMap({ isInteractive: false });

  expect(getMapView().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { fireMapEvent, getMapView, renderStoreMap, rerenderStoreMap } from './renderStoreMap';

jest.mock('@rnmapbox/maps', () => require('./mocks/mapbox'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.useFakeTimers();

const STREET_URL = 'mapbox://styles/mapbox/streets-v11';

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.mapboxToken = 'pk.test';
});

describe('setup', () => {
  test('creates no map view until the token is set', async () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => {}));

    await renderStoreMap();

    expect(screen.queryByTestId('map-view')).toBeNull();
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
  });

  test('disables telemetry', async () => {
    await renderStoreMap();

    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  test.each([
    ['pk.test', 'pk.test'],
    ['', 'pk.not-configured'],
  ])('passes the configured token "%s" to Mapbox as %s', async (mapboxToken, expectedToken) => {
    Constants.expoConfig.extra.mapboxToken = mapboxToken;

    await renderStoreMap();

    expect(setAccessToken).toHaveBeenCalledWith(expectedToken);
  });

  test('uses a style that has no URL when no token is configured', async () => {
    Constants.expoConfig.extra.mapboxToken = '';

    await renderStoreMap();

    expect(getMapView()).not.toHaveProp('styleURL');
    expect(getMapView().props.styleJSON).not.toContain('://');
  });
});

test.each([
  ['standard', STREET_URL],
  ['aerial', 'mapbox://styles/mapbox/satellite-v9'],
  ['hybrid', 'mapbox://styles/mapbox/satellite-streets-v11'],
])('loads the %s style from %s', async (mapStyle, expectedUrl) => {
  await renderStoreMap({ mapStyle });

  expect(getMapView()).toHaveProp('styleURL', expectedUrl);
});

describe('fallback', () => {
  test('draws markers on the bundled style after a loading error', async () => {
    await renderStoreMap();

    fireMapEvent('mapLoadingError');
    expect(screen.queryByTestId('source-markers')).toBeNull();
    fireMapEvent('didFinishLoadingStyle');

    expect(getMapView()).toHaveProp('styleJSON');
    expect(getMapView()).not.toHaveProp('styleURL');
    expect(screen.getByTestId('source-markers')).toBeOnTheScreen();
  });

  test('starts when the style has not loaded after 8 seconds', async () => {
    await renderStoreMap();

    act(() => jest.advanceTimersByTime(8_000));

    expect(getMapView()).toHaveProp('styleJSON');
  });

  test('does not start on a tile error after the style has loaded', async () => {
    await renderStoreMap();
    fireMapEvent('didFinishLoadingStyle');

    fireMapEvent('mapLoadingError');
    act(() => jest.advanceTimersByTime(8_000));

    expect(getMapView()).toHaveProp('styleURL', STREET_URL);
  });

  test('starts when a second style fails', async () => {
    await renderStoreMap();
    fireMapEvent('didFinishLoadingStyle');

    await rerenderStoreMap({ mapStyle: 'aerial' });
    fireMapEvent('mapLoadingError');

    expect(getMapView()).toHaveProp('styleJSON');
  });

  test('ends when the connection returns', async () => {
    await renderStoreMap({ isOffline: true });
    fireMapEvent('mapLoadingError');
    fireMapEvent('didFinishLoadingStyle');

    await rerenderStoreMap({ isOffline: false });

    expect(getMapView()).toHaveProp('styleURL', STREET_URL);
  });

  test("does not count the bundled style's load event as a successful retry", async () => {
    await renderStoreMap({ isOffline: true });
    fireMapEvent('mapLoadingError');
    await rerenderStoreMap({ isOffline: false });

    fireMapEvent('didFinishLoadingStyle');
    expect(getMapView()).toHaveProp('styleURL', STREET_URL);
    fireMapEvent('mapLoadingError');

    expect(getMapView()).toHaveProp('styleJSON');
  });
});

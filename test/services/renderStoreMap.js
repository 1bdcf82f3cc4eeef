import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import StoreMap from '../../src/services/map/StoreMap';

function createMarker(storeId, coordinates) {
  return {
    type: 'Feature',
    properties: { storeId, isVisited: false },
    geometry: { type: 'Point', coordinates },
  };
}

export const GINZA_MARKER = createMarker('ginza', [139.766, 35.671]);
export const SHIMBASHI_MARKER = createMarker('shimbashi', [139.758, 35.666]);
const MARKERS = { type: 'FeatureCollection', features: [GINZA_MARKER, SHIMBASHI_MARKER] };

export function renderStoreMap(props) {
  return renderAsync(<StoreMap markers={MARKERS} {...props} />);
}

export function rerenderStoreMap(props) {
  return screen.rerenderAsync(<StoreMap markers={MARKERS} {...props} />);
}

export function getMapView() {
  return screen.getByTestId('map-view');
}

export function fireMapEvent(eventName, payload) {
  fireEvent(getMapView(), eventName, payload);
}

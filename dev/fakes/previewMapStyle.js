import { LIGHT_COLORS } from '../../src/constants/theme';
import gazetteer from '../../src/data/gazetteer.json';
import { getSelectionShape, getUserPositionShape } from '../../src/services/map/mapFeatures';
import {
  getMarkerLayers,
  getSelectionLayers,
  getUserPositionLayers,
} from '../../src/styles/mapLayers';
import { getOutlineMapStyle } from '../../src/styles/outlineMapStyle';

// The preview has no tiles. Place names and a grid give it scale and orientation instead.
const GRID_CELL_PX = 64;

function buildLabels(places) {
  return {
    type: 'FeatureCollection',
    features: places.map(({ name, lat, lng }) => ({
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

const TOWN_LABELS = buildLabels(
  gazetteer.municipalities.map(([name, , , lat, lng]) => ({ name, lat, lng }))
);
const STATION_LABELS = buildLabels(
  gazetteer.stations.map(([name, , lat, lng]) => ({ name: `${name}駅`, lat, lng }))
);

function getLabelLayer(id, minzoom, color) {
  return {
    id,
    minzoom,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-size': 12,
      'text-padding': 14,
      'text-offset': [0, -2.5],
    },
    paint: { 'text-color': color },
  };
}

/** Returns one cell of the grid, which the style refers to as the image `grid`. */
export function drawGridImage() {
  const context = new OffscreenCanvas(GRID_CELL_PX, GRID_CELL_PX).getContext('2d');
  context.strokeStyle = LIGHT_COLORS.accent;
  context.strokeRect(0, 0, GRID_CELL_PX, GRID_CELL_PX);
  return context.getImageData(0, 0, GRID_CELL_PX, GRID_CELL_PX);
}

export function buildPreviewStyle({ colors, markers, selectedStoreId, userPosition }) {
  const style = getOutlineMapStyle(colors);
  function addSource(id, data, layers) {
    style.sources[id] = { type: 'geojson', data };
    style.layers.push(...layers.map((layer) => ({ ...layer, source: id })));
  }

  style.layers.push({
    id: 'grid',
    type: 'background',
    minzoom: 12,
    paint: { 'background-pattern': 'grid', 'background-opacity': 0.16 },
  });
  addSource('stations', STATION_LABELS, [getLabelLayer('stations', 11.5, colors.accent)]);
  addSource('towns', TOWN_LABELS, [getLabelLayer('towns', 7, colors.textSecondary)]);
  addSource('markers', markers, getMarkerLayers(colors));
  addSource('selection', getSelectionShape(markers, selectedStoreId), getSelectionLayers(colors));
  addSource('user-position', getUserPositionShape(userPosition), getUserPositionLayers(colors));
  return style;
}

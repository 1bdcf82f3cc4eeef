// Layers in the Mapbox style specification. All are circles, which need no glyphs or images and
// therefore draw without a network.

const COUNTRY_ZOOM = 4;
const CITY_ZOOM = 9;
const STREET_ZOOM = 14;

const IS_VISITED = ['to-boolean', ['get', 'isVisited']];

function interpolateByZoom({ country, city, street }) {
  const stops = [COUNTRY_ZOOM, country, CITY_ZOOM, city, STREET_ZOOM, street];
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

/** Returns the layers of the store markers, from bottom to top. */
export function getMarkerLayers(colors) {
  const outline = {
    'circle-stroke-color': colors.markerOutline,
    'circle-stroke-width': interpolateByZoom({ country: 0.4, city: 1, street: 2 }),
  };
  return [
    {
      id: 'unvisited-markers',
      type: 'circle',
      filter: ['!', IS_VISITED],
      paint: {
        ...outline,
        'circle-color': colors.unvisited,
        'circle-radius': interpolateByZoom({ country: 1.9, city: 4, street: 7 }),
      },
    },
    {
      id: 'visited-markers',
      type: 'circle',
      filter: IS_VISITED,
      paint: {
        ...outline,
        'circle-color': colors.visited,
        'circle-radius': interpolateByZoom({ country: 2.9, city: 5.5, street: 9 }),
      },
    },
    {
      id: 'visited-marker-dots',
      type: 'circle',
      filter: IS_VISITED,
      paint: {
        'circle-color': colors.markerOutline,
        'circle-radius': interpolateByZoom({ country: 0, city: 1.6, street: 2.8 }),
        'circle-opacity': ['interpolate', ['linear'], ['zoom'], CITY_ZOOM - 2, 0, CITY_ZOOM, 1],
      },
    },
  ];
}

/** Returns the layers that draw the selected marker again, enlarged and inside a halo. */
export function getSelectionLayers(colors) {
  const markerColor = ['case', IS_VISITED, colors.visited, colors.unvisited];
  return [
    {
      id: 'selection-halo',
      type: 'circle',
      paint: {
        'circle-color': markerColor,
        'circle-opacity': 0.24,
        'circle-radius': interpolateByZoom({ country: 14, city: 20, street: 26 }),
      },
    },
    {
      id: 'selection-marker',
      type: 'circle',
      paint: {
        'circle-color': markerColor,
        'circle-radius': interpolateByZoom({ country: 6, city: 9, street: 12 }),
        'circle-stroke-color': colors.markerOutline,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'selection-dot',
      type: 'circle',
      filter: IS_VISITED,
      paint: {
        'circle-color': colors.markerOutline,
        'circle-radius': interpolateByZoom({ country: 1.8, city: 2.6, street: 3.4 }),
      },
    },
  ];
}

export function getUserPositionLayers(colors) {
  return [
    {
      id: 'user-position-halo',
      type: 'circle',
      paint: {
        'circle-color': colors.userPosition,
        'circle-opacity': 0.18,
        'circle-radius': interpolateByZoom({ country: 10, city: 14, street: 18 }),
      },
    },
    {
      id: 'user-position-dot',
      type: 'circle',
      paint: {
        'circle-color': colors.userPosition,
        'circle-radius': interpolateByZoom({ country: 4, city: 5, street: 6 }),
        'circle-stroke-color': colors.onPhoto,
        'circle-stroke-width': 2,
      },
    },
  ];
}

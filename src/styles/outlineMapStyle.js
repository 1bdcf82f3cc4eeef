import prefectureOutlines from '../data/prefectureOutlines.json';

/** Returns a map style of the prefectures. It refers to no URL, so it loads without a network. */
export function getOutlineMapStyle(colors) {
  return {
    version: 8,
    sources: { prefectures: { type: 'geojson', data: prefectureOutlines } },
    layers: [
      {
        id: 'water',
        type: 'background',
        paint: {
          // The coastline is simplified. Fading the sea keeps waterfront stores on land up close.
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            10,
            colors.mapWater,
            12,
            colors.mapLand,
          ],
        },
      },
      { id: 'land', type: 'fill', source: 'prefectures', paint: { 'fill-color': colors.mapLand } },
      {
        id: 'prefecture-borders',
        type: 'line',
        source: 'prefectures',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.mapBorder,
          'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.6, 10, 1.5],
          'line-opacity': ['interpolate', ['linear'], ['zoom'], 10, 1, 12, 0],
        },
      },
    ],
  };
}

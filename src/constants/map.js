export const MAP_STYLES = ['standard', 'aerial', 'hybrid'];

/** From Okinawa Island to Hokkaido. Including the remote islands would shrink the rest. */
export const JAPAN_BOUNDS = { west: 127.5, south: 26, east: 145.9, north: 45.6 };

/** In points. The search field and the filter cover the top of the map, and a card the bottom. */
export const JAPAN_FIT_PADDING = { top: 170, right: 8, bottom: 130, left: 8 };

export const MIN_ZOOM = 2.5;
export const MAX_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 600;

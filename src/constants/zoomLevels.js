export const PLACE_ZOOM = 13;
export const STREET_ZOOM = 15;

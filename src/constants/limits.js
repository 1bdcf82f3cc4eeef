export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_RATING = RATINGS.length;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_THUMBNAIL_EDGE_PX = 800;
export const MAX_IMPORT_VISIT_COUNT = 100_000;
export const MAX_IMPORT_BYTE_COUNT = 50_000_000;

import { AppError } from '../errors/AppError';
import { findPrefectureCode } from '../geography/prefectures';
import { storeSchema } from './storeSchema';

function readPrefectureCode(text) {
  return typeof text === 'string' ? findPrefectureCode(text) : null;
}

function readArrayRow(row) {
  return { ...row, prefectureCode: row?.prefectureCode ?? readPrefectureCode(row?.address) };
}

/** Reads a GeoJSON feature in the All the Places format. */
function readFeature(feature) {
  const properties = feature?.properties ?? {};
  const coordinates = feature?.geometry?.coordinates;
  const address = properties['addr:full'] ?? '';
  return {
    sourceId: properties['@place_id'] ?? properties.ref,
    name: properties.branch || properties.name,
    address,
    prefectureCode: readPrefectureCode(properties['addr:state']) ?? readPrefectureCode(address),
    lat: coordinates?.[1],
    lng: coordinates?.[0],
    officialUrl: properties.website,
  };
}

function readRows(feed) {
  if (Array.isArray(feed)) return feed.map(readArrayRow);
  if (feed?.type === 'FeatureCollection' && Array.isArray(feed.features)) {
    return feed.features.map(readFeature);
  }
  throw new AppError('invalid_feed', 'feed is neither an array nor a GeoJSON FeatureCollection');
}

/** A rejected row keeps its `sourceId`, so that the sync does not treat its store as missing. */
export function parseCatalogFeed(feed) {
  const storesBySourceId = new Map();
  const rejectedRows = [];

  readRows(feed).forEach((row, index) => {
    const { data: store, error } = storeSchema.safeParse(row);
    if (store && !storesBySourceId.has(store.sourceId)) {
      storesBySourceId.set(store.sourceId, store);
      return;
    }
    const hasSourceId = ['string', 'number'].includes(typeof row.sourceId);
    rejectedRows.push({
      rowNumber: index + 1,
      sourceId: hasSourceId ? String(row.sourceId).trim() : null,
      reason: error ? `invalid ${error.issues[0].path[0]}` : 'duplicate sourceId',
    });
  });

  return { stores: [...storesBySourceId.values()], rejectedRows };
}

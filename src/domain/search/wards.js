import { getCenter } from 'geolib';
import { getPrefecture } from '../geography/prefectures';

// Captures 横浜市 and 青葉区. 区画 is a plot of land, not a ward.
const WARD_ADDRESS = /(?:^|\s)(\S{1,4}?市)\s*([一-鿿ケヶ]{1,4}?区)(?!画)/;

/**
 * Returns the wards of designated cities that the addresses of `stores` name, each at the centre
 * of its stores. The bundled gazetteer has no such wards.
 */
export function extractWards(stores) {
  const wardsByName = new Map();
  for (const store of stores) {
    const prefectureName = getPrefecture(store.prefectureCode).nameJa;
    const match = WARD_ADDRESS.exec(store.address.replace(prefectureName, ' '));
    if (!match) continue;
    const [, cityName, wardName] = match;
    const name = cityName + wardName;
    if (!wardsByName.has(name)) wardsByName.set(name, { name, wardName, wardStores: [] });
    wardsByName.get(name).wardStores.push(store);
  }
  return [...wardsByName.values()].map(({ name, wardName, wardStores }) => {
    const { latitude, longitude } = getCenter(wardStores);
    const { prefectureCode } = wardStores[0];
    return { name, wardName, prefectureCode, lat: latitude, lng: longitude };
  });
}

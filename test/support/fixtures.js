/** Saturday 9 January 2027, 14:00 in Japan. */
export const NOW = '2027-01-09T05:00:00.000Z';

export function buildStore(id, fields = {}) {
  return {
    id,
    sourceId: id,
    name: `${id}店`,
    address: '富山県 富山市 本町1-1',
    prefectureCode: 16,
    lat: 36.7,
    lng: 137.21,
    officialUrl: null,
    status: 'open',
    ...fields,
  };
}

/** Returns stores with the ids `<prefix>-1` to `<prefix>-<storeCount>`. */
export function buildStores(prefix, storeCount, fields) {
  return Array.from({ length: storeCount }, (_, index) =>
    buildStore(`${prefix}-${index + 1}`, fields)
  );
}

export const STORES = [
  buildStore('toyama-park', {
    name: '富山運河公園店',
    address: '富山県 富山市 湊町5',
    lat: 36.71,
    officialUrl: 'https://example.com/toyama-park',
  }),
  buildStore('toyama-station', { name: '富山駅前店', lat: 36.703 }),
  buildStore('shibuya', {
    name: '渋谷坂上店',
    address: '東京都 渋谷区 道玄坂1-2',
    prefectureCode: 13,
    lat: 35.658,
    lng: 139.699,
  }),
  buildStore('kyoto', {
    name: '京都四条店',
    address: '京都府 京都市下京区 四条通3',
    prefectureCode: 26,
    lat: 35.004,
    lng: 135.765,
  }),
];

import fc from 'fast-check';
import { parseCatalogFeed } from '../../../src/domain/catalog/parseCatalogFeed';

describe('an array', () => {
  const ROW = { sourceId: '101', name: '四条店', address: '京都府 京都市', lat: 35, lng: 135.7 };
  const parseRow = (fields) => parseCatalogFeed([{ ...ROW, ...fields }]);

  test('id, status, prefectureCode and officialUrl have defaults', () => {
    expect(parseRow()).toEqual({
      stores: [{ ...ROW, id: '101', status: 'open', prefectureCode: 26, officialUrl: null }],
      rejectedRows: [],
    });
  });

  test('given values take precedence over the defaults', () => {
    const fields = {
      id: 'a',
      status: 'closed',
      prefectureCode: 25,
      officialUrl: 'http://example.com/a',
    };

    expect(parseRow(fields).stores).toMatchObject([fields]);
  });

  test('a numeric sourceId and coordinates in strings are converted', () => {
    expect(parseRow({ sourceId: 7, lat: '35.5' }).stores).toMatchObject([
      { sourceId: '7', lat: 35.5 },
    ]);
  });

  test.each(['javascript:void(0)', 'file:///a', 'example.com', '', 5])(
    'officialUrl %j is dropped',
    (officialUrl) => {
      expect(parseRow({ officialUrl }).stores).toMatchObject([{ officialUrl: null }]);
    }
  );

  test.each([
    [{ name: ' ' }, 'invalid name'],
    [{ lat: null }, 'invalid lat'],
    [{ lat: 135.7, lng: 35 }, 'invalid lat'],
    [{ lng: '' }, 'invalid lng'],
    [{ prefectureCode: 48 }, 'invalid prefectureCode'],
    [{ address: 'Seattle' }, 'invalid prefectureCode'],
    [{ status: 'moved' }, 'invalid status'],
  ])('a row with %j is rejected and keeps its sourceId', (fields, reason) => {
    expect(parseRow(fields)).toEqual({
      stores: [],
      rejectedRows: [{ rowNumber: 1, sourceId: '101', reason }],
    });
  });

  test('a repeated sourceId keeps its first row', () => {
    expect(parseCatalogFeed([ROW, { ...ROW, name: '五条店' }])).toMatchObject({
      stores: [{ name: '四条店' }],
      rejectedRows: [{ rowNumber: 2, reason: 'duplicate sourceId' }],
    });
  });
});

describe('GeoJSON', () => {
  function parseFeature(properties, geometry = { type: 'Point', coordinates: [135.7, 35] }) {
    const feature = {
      geometry,
      properties: { ref: '101', name: 'Coffee', 'addr:full': '京都府 京都市', ...properties },
    };
    return parseCatalogFeed({ type: 'FeatureCollection', features: [feature] });
  }

  test('a feature becomes an open store', () => {
    expect(parseFeature({ website: 'https://example.com/101' }).stores).toEqual([
      {
        id: '101',
        sourceId: '101',
        name: 'Coffee',
        address: '京都府 京都市',
        prefectureCode: 26,
        lat: 35,
        lng: 135.7,
        officialUrl: 'https://example.com/101',
        status: 'open',
      },
    ]);
  });

  test('@place_id, branch and addr:state take precedence', () => {
    const { stores } = parseFeature({
      '@place_id': 'p1',
      branch: '草津店',
      'addr:state': '滋賀県',
    });

    expect(stores).toMatchObject([{ sourceId: 'p1', name: '草津店', prefectureCode: 25 }]);
  });

  test('a feature with null geometry is rejected and keeps its sourceId', () => {
    expect(parseFeature({}, null).rejectedRows).toEqual([
      { rowNumber: 1, sourceId: '101', reason: 'invalid lat' },
    ]);
  });
});

test.each(['<html></html>', null, { stores: [] }, { type: 'FeatureCollection' }])(
  '%j is not a feed',
  (feed) => {
    expect(() => parseCatalogFeed(feed)).toThrow(expect.objectContaining({ code: 'invalid_feed' }));
  }
);

test('rows of arbitrary JSON are rejected without an exception', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue({ maxDepth: 2 })), (rows) => {
      expect(parseCatalogFeed(rows).rejectedRows).toHaveLength(rows.length);
      expect(parseCatalogFeed({ type: 'FeatureCollection', features: rows }).stores).toEqual([]);
    }),
    { numRuns: 50 }
  );
});

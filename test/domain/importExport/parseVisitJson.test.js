import { parseVisitJson } from '../../../src/domain/importExport/parseVisitJson';
import { createStore, createVisit, matchAppError, NOW, parseExportFile } from './fixtures';

function parseText(text) {
  return parseVisitJson(text, { stores: [createStore()], now: NOW });
}

describe('visits', () => {
  test('reads a bare array of visits', () => {
    expect(parseText(JSON.stringify([createVisit()])).visits).toEqual([
      createVisit({ photos: [] }),
    ]);
  });

  test('ignores a BOM', () => {
    expect(parseText(`\uFEFF${JSON.stringify([createVisit()])}`).visits).toHaveLength(1);
  });

  test.each([
    ['rating', '4', 4],
    ['visitedAt', '2024/3/1 7:30', '2024-02-29T22:30:00.000Z'],
    ['id', 'AAAAAAAA-0000-4000-8000-00000000000F', 'aaaaaaaa-0000-4000-8000-00000000000f'],
    ['id', 'V1', 'V1'],
    ['id', 7, '7'],
    ['comment', null, ''],
    ['source', undefined, 'manual'],
    ['createdAt', 'unknown', '2024-02-29T22:30:00.000Z'],
  ])('reads the %s %p as %p', (field, value, expected) => {
    const { visits } = parseExportFile({ visits: [createVisit({ [field]: value })] });

    expect(visits[0][field]).toBe(expected);
  });

  test.each([
    [{ id: '../a' }, { code: 'invalid_id', value: '../a' }],
    [{ storeId: null }, { code: 'missing_store' }],
    [{ storeId: 'other' }, { code: 'unknown_store', value: 'other' }],
    [{ source: 'web' }, { code: 'invalid_source', value: 'web' }],
    [{ visitedAt: null }, { code: 'missing_date' }],
    [{ visitedAt: 'soon' }, { code: 'invalid_date', value: 'soon' }],
    [{ visitedAt: '03/04/2024' }, { code: 'ambiguous_date', value: '03/04/2024' }],
    [{ visitedAt: '2027-01-10' }, { code: 'future_date', value: '2027-01-10' }],
    [{ rating: 0 }, { code: 'invalid_rating', value: '0' }],
    [{ rating: true }, { code: 'invalid_rating', value: 'true' }],
    [{ comment: {} }, { code: 'invalid_comment' }],
  ])('rejects a visit with %j', (overrides, expected) => {
    const { rejectedRows } = parseExportFile({ visits: [createVisit(overrides)] });

    expect(rejectedRows).toEqual([{ rowNumber: 1, ...expected }]);
  });

  test('keeps the valid visits around an invalid record', () => {
    const result = parseExportFile({
      visits: [createVisit({ id: 'v1' }), null, createVisit({ id: 'v3' })],
    });

    expect(result).toMatchObject({
      visits: [{ id: 'v1' }, { id: 'v3' }],
      rejectedRows: [{ rowNumber: 2, code: 'invalid_record' }],
    });
  });
});

describe('stores', () => {
  test('uses the id of the local store with the same sourceId', () => {
    const result = parseExportFile({}, [createStore({ id: 'local' })]);

    expect(result).toMatchObject({ visits: [{ storeId: 'local' }], missingStores: [] });
  });

  test('returns a store that the catalog lacks as closed', () => {
    expect(parseExportFile({}, []).missingStores).toEqual([
      createStore({ status: 'closed', updatedAt: '2027-01-09T05:00:00.000Z' }),
    ]);
  });

  test('gives a missing store a new id when a different local store has its id', () => {
    const result = parseExportFile({}, [createStore({ sourceId: '999' })]);

    expect(result).toMatchObject({
      visits: [{ storeId: 'meguro:100' }],
      missingStores: [{ id: 'meguro:100', sourceId: '100' }],
    });
  });

  test('omits a missing store that only a rejected visit needs', () => {
    expect(parseExportFile({ visits: [createVisit({ rating: 9 })] }, []).missingStores).toEqual([]);
  });

  test('does not replace an invalid store with a local store that only shares its id', () => {
    const { rejectedRows } = parseExportFile({ stores: [{ id: 'meguro', sourceId: '999' }] });

    expect(rejectedRows).toEqual([{ rowNumber: 1, code: 'unknown_store', value: 'meguro' }]);
  });

  test('rejects a visit whose storeId the file gives to two stores', () => {
    const { rejectedRows } = parseExportFile({
      stores: [createStore(), createStore({ sourceId: '200' })],
    });

    expect(rejectedRows).toEqual([{ rowNumber: 1, code: 'unknown_store', value: 'meguro' }]);
  });
});

describe('photos', () => {
  function createPhoto(digit, overrides) {
    const id = `bbbbbbbb-0000-4000-8000-00000000000${digit}`;
    return { id, width: 2048, height: 1536, order: digit, ...overrides };
  }

  function parsePhotos(photos) {
    return parseExportFile({ visits: [createVisit({ photos })] }).visits[0].photos;
  }

  test('ignores a path in a photo entry', () => {
    expect(parsePhotos([createPhoto(0, { localUri: '../other.jpg' })])).toEqual([createPhoto(0)]);
  });

  test.each([null, createPhoto(1, { id: '../other' }), createPhoto(1, { width: 0 })])(
    'keeps the visit and skips the invalid entry %j',
    (entry) => {
      const result = parseExportFile({
        visits: [createVisit({ photos: [createPhoto(0), entry] })],
      });

      expect(result).toMatchObject({
        visits: [{ photos: [createPhoto(0)] }],
        skippedPhotoCount: 1,
      });
    }
  );

  test('renumbers photos that share an order', () => {
    const photos = parsePhotos([createPhoto(0, { order: 2 }), createPhoto(1, { order: 2 })]);

    expect(photos.map((photo) => photo.order)).toEqual([0, 1]);
  });

  test('keeps the first four photos by order', () => {
    const photos = parsePhotos([4, 3, 2, 1, 0].map((digit) => createPhoto(digit)));

    expect(photos).toEqual([createPhoto(0), createPhoto(1), createPhoto(2), createPhoto(3)]);
  });

  test('gives a repeated photo id to its first visit', () => {
    const photos = [createPhoto(0)];

    const { visits } = parseExportFile({
      visits: [createVisit({ id: 'v1', photos }), createVisit({ id: 'v2', photos })],
    });

    expect(visits.map((visit) => visit.photos.length)).toEqual([1, 0]);
  });

  test('keeps the photos of only one record of a repeated visit id', () => {
    const { visits } = parseExportFile({
      visits: [
        createVisit({ photos: [createPhoto(0)] }),
        createVisit({ photos: [createPhoto(1)] }),
      ],
    });

    expect(visits.map((visit) => visit.photos.length)).toEqual([1, 0]);
  });
});

describe('refused files', () => {
  test.each([
    [' \n', 'empty_file'],
    ['{"format":"mameguri-visits","vis', 'invalid_json'],
    ['null', 'unknown_format'],
    ['{"type":"FeatureCollection"}', 'unknown_format'],
    ['[{"sourceId":"100","name":"目黒店"}]', 'unknown_format'],
    ['{"format":"mameguri-visits","version":1}', 'unknown_format'],
  ])('refuses %j with %s', (text, code) => {
    expect(() => parseText(text)).toThrow(matchAppError(code));
  });

  test('refuses a newer version whatever its structure', () => {
    expect(() => parseExportFile({ version: 2, visits: {} })).toThrow(
      matchAppError('newer_version', { version: 2 })
    );
  });

  test('refuses more than 100,000 visits', () => {
    expect(() => parseExportFile({ visits: new Array(100_001).fill({}) })).toThrow(
      matchAppError('too_many_visits', { maxVisitCount: 100_000 })
    );
  });

  test('refuses more than 50 MB', () => {
    expect(() => parseText(' '.repeat(50_000_001))).toThrow(
      matchAppError('file_too_large', { maxMegabyteCount: 50 })
    );
  });
});

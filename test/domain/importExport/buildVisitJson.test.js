import { buildVisitJson } from '../../../src/domain/importExport/buildVisitJson';
import { createStore, createVisit, NOW } from './fixtures';

test('writes the format, the version and the export time', () => {
  expect(JSON.parse(buildVisitJson({ stores: [], visits: [], now: NOW }))).toEqual({
    format: 'mameguri-visits',
    version: 1,
    exportedAt: '2027-01-09T05:00:00.000Z',
    stores: [],
    visits: [],
  });
});

test('writes only the visited stores', () => {
  const stores = [createStore(), createStore({ id: 'unvisited', sourceId: '200' })];

  const file = JSON.parse(buildVisitJson({ stores, visits: [createVisit()], now: NOW }));

  expect(file.stores.map((store) => store.id)).toEqual(['meguro']);
});

test('writes a photo without its path', () => {
  const photos = [{ id: 'p1', width: 4, height: 3, order: 0, localUri: 'photos/p1.jpg' }];

  const file = JSON.parse(
    buildVisitJson({ stores: [], visits: [createVisit({ photos })], now: NOW })
  );

  expect(file.visits[0].photos).toEqual([{ id: 'p1', width: 4, height: 3, order: 0 }]);
});

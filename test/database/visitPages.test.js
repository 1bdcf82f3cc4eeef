import { createVisitPager } from '../../src/database/createVisitPager';
import { insertPhotos } from '../../src/database/photoRepository';
import { listVisitPage } from '../../src/database/visitPageRepository';
import { deleteVisitRow, upsertVisits } from '../../src/database/visitRepository';
import { buildFilterTerms, buildStoreNameIndex } from '../../src/domain/visits/visitFilter';
import { NOW, STORES } from '../support/fixtures';
import { buildVisit } from '../support/storedData';
import { createConnectionWithVisits } from '../support/visitRows';

async function listIds(connection, filter, options) {
  return (await listVisitPage(connection, filter, { limit: 30, ...options })).map(({ id }) => id);
}

describe('listVisitPage', () => {
  let connection;
  beforeEach(async () => {
    connection = await createConnectionWithVisits([
      buildVisit('a'),
      buildVisit('b'),
      buildVisit('c'),
      buildVisit('d', { storeId: 'kyoto', visitedAt: '2024-02-29T22:30:00.000Z' }),
    ]);
  });

  test('lists newest first, then by id', async () => {
    expect(await listIds(connection, {})).toEqual(['c', 'b', 'a', 'd']);
  });

  test('continues between visits with equal timestamps', async () => {
    expect(await listIds(connection, {}, { lastVisit: buildVisit('b') })).toEqual(['a', 'd']);
  });

  test('filters by store', async () => {
    expect(await listIds(connection, { storeId: 'kyoto' })).toEqual(['d']);
  });

  test('filters by the day in Japan', async () => {
    expect(await listIds(connection, { dayKey: '2024-03-01' })).toEqual(['d']);
  });

  test('gives the photo count and the first photo by order', async () => {
    const photo = { visitId: 'c', width: 4, height: 3 };
    await insertPhotos(connection, [
      { ...photo, id: 'p', order: 1 },
      { ...photo, id: 'q', order: 0 },
    ]);

    expect(await listVisitPage(connection, {}, { limit: 1 })).toMatchObject([
      { photoCount: 2, firstPhotoId: 'q' },
    ]);
  });
});

describe('the text filter', () => {
  let connection;
  const findIds = (query) =>
    listIds(connection, { terms: buildFilterTerms(buildStoreNameIndex(STORES), query) });

  beforeEach(async () => {
    connection = await createConnectionWithVisits([
      buildVisit('percent', { comment: '100% arabica' }),
      buildVisit('underscore', { comment: 'wifi_guest' }),
      buildVisit('quotes', { comment: `it's "good" \\o/` }),
      buildVisit('matcha', { comment: '抹茶ラテ', storeId: 'kyoto' }),
      buildVisit('latte', { comment: 'ＨＯＴ ﾗﾃ' }),
    ]);
  });

  test.each([
    ['%', ['percent']],
    ['_', ['underscore']],
    ["'", ['quotes']],
    ['"', ['quotes']],
    ['\\', ['quotes']],
    ['らて', ['matcha', 'latte']],
    ['ﾗﾃ', ['matcha', 'latte']],
    ['hot', ['latte']],
    ['四条', ['matcha']],
    ['京都　ラテ', ['matcha']],
    ['渋谷 ラテ', []],
  ])('%j finds %j', async (query, expectedIds) => {
    expect(await findIds(query)).toEqual(expectedIds);
  });

  test('matches the edited comment, not the previous one', async () => {
    await upsertVisits(connection, [buildVisit('latte', { comment: 'モカ' })], NOW);

    expect(await findIds('もか')).toEqual(['latte']);
    expect(await findIds('hot')).toEqual([]);
  });
});

describe('createVisitPager', () => {
  /** The visits have one timestamp and the ids 00, 01, … */
  function createNumberedVisits(length) {
    return createConnectionWithVisits(
      Array.from({ length }, (_, index) => buildVisit(String(index).padStart(2, '0')))
    );
  }

  test.each([
    [0, false],
    [30, false],
    [31, true],
  ])('with %i visits, hasNextPage of the first page is %s', async (visitCount, hasNextPage) => {
    const connection = await createNumberedVisits(visitCount);

    expect(await createVisitPager({})(connection, { pageCount: 1, revision: 0 })).toMatchObject({
      hasNextPage,
    });
  });

  test('successive pages hold each visit once', async () => {
    const connection = await createNumberedVisits(70);
    const loadPages = createVisitPager({});
    await loadPages(connection, { pageCount: 1, revision: 0 });
    await loadPages(connection, { pageCount: 2, revision: 0 });

    const { visits } = await loadPages(connection, { pageCount: 3, revision: 0 });

    expect(visits).toHaveLength(70);
    expect(new Set(visits.map(({ id }) => id)).size).toBe(70);
  });

  test.each([
    ['reuses its rows at the same revision', 0, '69'],
    ['reads its rows again at a new revision', 1, '68'],
  ])('%s', async (_, revision, expectedFirstId) => {
    const connection = await createNumberedVisits(70);
    const loadPages = createVisitPager({});
    await loadPages(connection, { pageCount: 1, revision: 0 });
    await deleteVisitRow(connection, '69');

    const { visits } = await loadPages(connection, { pageCount: 2, revision });

    expect(visits[0].id).toBe(expectedFirstId);
  });
});

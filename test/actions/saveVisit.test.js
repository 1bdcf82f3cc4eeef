import { deleteVisit } from '../../src/actions/deleteVisit';
import { saveVisit } from '../../src/actions/saveVisit';
import { addVisit, buildDraft, createSyncedContext } from '../support/actions';
import { getVisitCounts, listFileTexts, loadEditDraft, queryValues } from '../support/storedData';

let context;
beforeEach(async () => {
  context = await createSyncedContext();
});

describe('saving a new visit', () => {
  test('stores the fields of the draft', async () => {
    await addVisit(context, { id: 'a', rating: 5, comment: '桜 "ラテ" ☕\n2杯', source: 'manual' });

    expect(await loadEditDraft(context, 'a')).toEqual({
      id: 'a',
      storeId: 'toyama-park',
      visitedAt: '2027-01-09T05:00:00.000Z',
      rating: 5,
      comment: '桜 "ラテ" ☕\n2杯',
      source: 'manual',
      createdAt: '2027-01-09T05:00:00.000Z',
      updatedAt: '2027-01-09T05:00:00.000Z',
      photos: [],
    });
  });

  test('moves each photo and its thumbnail from the draft directory to the library', async () => {
    await addVisit(context, { photoNames: ['latte'] });

    expect(listFileTexts(context, 'photos')).toEqual(['latte@2048', 'latte@2048@800']);
    expect(listFileTexts(context, 'drafts')).toEqual([]);
  });

  test('stores localUri relative to the document directory', async () => {
    context.services.idGenerator = { createUuid: () => 'abcd' };
    await addVisit(context, { photoNames: ['latte'] });

    expect(await queryValues(context, 'SELECT local_uri FROM photos')).toEqual([
      'photos/ab/abcd.jpg',
    ]);
  });

  test('stores one visit when a draft is saved twice at once', async () => {
    const draft = await buildDraft(context, { photoNames: ['latte'] });

    await Promise.all([saveVisit(context, draft), saveVisit(context, draft)]);

    expect(getVisitCounts(context)).toEqual({ 'toyama-park': 1 });
  });

  test('keeps the photo files when a saved draft is saved again', async () => {
    await saveVisit(context, await addVisit(context, { photoNames: ['latte'] }));

    expect(listFileTexts(context, 'photos')).toEqual(['latte@2048', 'latte@2048@800']);
  });

  test.each([
    ['future_date', { visitedAt: '2027-01-09T05:00:00.001Z' }],
    ['invalid_rating', { rating: null }],
    ['comment_too_long', { comment: 'あ'.repeat(501) }],
  ])('rejects an invalid draft with %s', async (code, fields) => {
    await expect(addVisit(context, fields)).rejects.toMatchObject({ code });
    expect(await queryValues(context, 'SELECT id FROM visits')).toEqual([]);
  });
});

describe('editing a visit', () => {
  let draft;
  beforeEach(async () => {
    await addVisit(context, { id: 'a', photoNames: ['latte', 'cake'] });
    draft = await loadEditDraft(context, 'a');
  });

  test('changes updatedAt and keeps createdAt', async () => {
    context.services.clock.now = '2027-01-10T00:00:00.000Z';

    await saveVisit(context, { ...draft, rating: 2 });

    expect(await loadEditDraft(context, 'a')).toMatchObject({
      rating: 2,
      createdAt: '2027-01-09T05:00:00.000Z',
      updatedAt: '2027-01-10T00:00:00.000Z',
    });
  });

  test('deletes the files of a removed photo', async () => {
    await saveVisit(context, { ...draft, photos: [draft.photos[1]] });

    expect(listFileTexts(context, 'photos')).toEqual(['cake@2048', 'cake@2048@800']);
  });

  test('renumbers the remaining photos', async () => {
    await saveVisit(context, { ...draft, photos: [draft.photos[1]] });

    expect(await queryValues(context, 'SELECT sort_order FROM photos')).toEqual([0]);
  });

  test('moving it updates the counts of both stores', async () => {
    await saveVisit(context, { ...draft, storeId: 'kyoto' });

    expect(getVisitCounts(context)).toEqual({ kyoto: 1 });
  });

  test('moving it keeps its photos', async () => {
    await saveVisit(context, { ...draft, storeId: 'kyoto' });

    expect((await loadEditDraft(context, 'a')).photos).toEqual(draft.photos);
    expect(listFileTexts(context, 'photos')).toHaveLength(4);
  });
});

describe('deleting a visit', () => {
  test("makes a store unvisited when it is the store's only visit", async () => {
    await deleteVisit(context, await addVisit(context));

    expect(getVisitCounts(context)).toEqual({});
  });

  test('deletes only its own photo files', async () => {
    await addVisit(context, { photoNames: ['cake'] });

    await deleteVisit(context, await addVisit(context, { photoNames: ['latte'] }));

    expect(listFileTexts(context, 'photos')).toEqual(['cake@2048', 'cake@2048@800']);
  });

  test('updates the current store of a visit that was moved after it was read', async () => {
    const visit = await addVisit(context);
    await saveVisit(context, { ...visit, storeId: 'kyoto' });

    await deleteVisit(context, visit);

    expect(getVisitCounts(context)).toEqual({});
  });

  test('changes nothing the second time', async () => {
    await addVisit(context);
    const visit = await addVisit(context);

    await deleteVisit(context, visit);
    await deleteVisit(context, visit);

    expect(getVisitCounts(context)).toEqual({ 'toyama-park': 1 });
  });
});

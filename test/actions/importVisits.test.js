import { strToU8, zipSync } from 'fflate';
import { exportVisits } from '../../src/actions/exportVisits';
import { commitImport } from '../../src/actions/import/commitImport';
import { ensureCatalog, syncCatalog } from '../../src/actions/syncCatalog';
import { addVisit, createSyncedContext } from '../support/actions';
import { buildStore } from '../support/fixtures';
import {
  buildVisit,
  createFreshContext,
  getVisitCounts,
  queryValues,
  readStoredData,
} from '../support/storedData';
import { buildExportText, importContent } from '../support/transfers';

let context;
beforeEach(async () => {
  context = await createSyncedContext();
});

describe('export', () => {
  test('shares a JSON file named after the day in Japan', async () => {
    context.services.clock.now = '2027-01-09T15:00:00.000Z';

    await exportVisits(context);

    expect(context.services.fileSharing.sharedFiles).toMatchObject([
      { name: 'mameguri-visits-2027-01-10.json', mimeType: 'application/json' },
    ]);
  });

  test('imports on a fresh install with equal visit rows', async () => {
    await addVisit(context, { comment: ' 桜🌸\n"quoted" \\ ' });
    await addVisit(context, { storeId: 'kyoto', source: 'manual', comment: '007' });
    await exportVisits(context);
    const target = await createFreshContext();

    await importContent(target, context.services.fileSharing.sharedFiles[0].bytes);

    expect((await readStoredData(target)).visits).toEqual((await readStoredData(context)).visits);
  });
});

describe('JSON import', () => {
  test('counts added, existing and invalid records', async () => {
    await addVisit(context, { id: 'a' });
    const visits = [buildVisit('a'), buildVisit('b'), buildVisit('c', { rating: 6 })];

    const { result } = await importContent(context, buildExportText(visits));

    expect(result).toMatchObject({
      addedCount: 1,
      existingCount: 1,
      rejectedRows: [{ rowNumber: 3 }],
    });
  });

  test('neither overwrites nor deletes a stored visit', async () => {
    await addVisit(context, { id: 'a', comment: 'edited' });
    await addVisit(context, { id: 'b', comment: 'newer' });

    await importContent(context, buildExportText([buildVisit('a', { comment: 'old' })]));

    expect(await queryValues(context, 'SELECT comment FROM visits ORDER BY id')).toEqual([
      'edited',
      'newer',
    ]);
  });

  test('adds nothing the second time', async () => {
    await importContent(context, buildExportText([buildVisit('a')]));

    const { result } = await importContent(context, buildExportText([buildVisit('a')]));

    expect(result).toEqual({ addedCount: 0, existingCount: 1, rejectedRows: [] });
  });

  test('adds a store that has left the feed as closed', async () => {
    const visits = [buildVisit('a', { storeId: 'former' })];

    await importContent(context, buildExportText(visits, { stores: [buildStore('former')] }));

    expect(context.state.catalog.getState().storesById.get('former').status).toBe('closed');
    expect(getVisitCounts(context)).toEqual({ former: 1 });
  });

  test('is reconciled by sourceId when the first sync follows it', async () => {
    const fresh = await createFreshContext();
    const stores = [buildStore('old-id', { sourceId: 'kyoto' })];
    await importContent(
      fresh,
      buildExportText([buildVisit('a', { storeId: 'old-id' })], { stores })
    );

    await ensureCatalog(fresh);

    const { storesById } = fresh.state.catalog.getState();
    expect(storesById.size).toBe(4);
    expect(storesById.get('old-id')).toMatchObject({ name: '京都四条店', status: 'open' });
  });

  test('keeps the stores of a first sync that finishes during its commit', async () => {
    const fresh = await createFreshContext();
    const parsed = {
      visits: [buildVisit('a', { storeId: 'former' })],
      missingStores: [buildStore('former', { status: 'closed' })],
    };
    let resolveFeed;
    fresh.services.catalogFeed.fetchFeed = () => new Promise((resolve) => (resolveFeed = resolve));
    // Moving a file is a step inside the import's transaction.
    fresh.services.fileStorage.moveFile = async () => resolveFeed([buildStore('synced')]);

    await Promise.all([syncCatalog(fresh), commitImport(fresh, { ...parsed, files: [{}] })]);

    expect([...fresh.state.catalog.getState().storesById.keys()]).toEqual(['former', 'synced']);
  });

  test('adds no photo row, since the file has no photo data', async () => {
    const photos = [
      { id: '00000000-0000-4000-8000-000000000001', width: 4, height: 3, localUri: '../a.jpg' },
    ];

    await importContent(context, buildExportText([buildVisit('a', { photos })]));

    expect(await queryValues(context, 'SELECT id FROM photos')).toEqual([]);
  });

  test('adds nothing once it is cancelled', async () => {
    const controller = new AbortController();

    const importPromise = importContent(context, buildExportText([buildVisit('a')]), {
      signal: controller.signal,
    });
    controller.abort();

    await expect(importPromise).rejects.toMatchObject({ code: 'cancelled' });
    expect(await queryValues(context, 'SELECT id FROM visits')).toEqual([]);
  });
});

describe('a refused file', () => {
  test.each([
    ['a newer version', 'newer_version', buildExportText([], { version: 2 })],
    ["another app's JSON", 'unknown_format', '{"items":[]}'],
    ['truncated JSON', 'invalid_json', '{"format":"mameguri-visits","vis'],
    ['an empty file', 'empty_file', ''],
    ['100,001 visits', 'too_many_visits', buildExportText(Array(100_001).fill({}))],
    ['an .xlsx workbook', 'workbook_file', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
    ["another app's archive", 'unknown_format', zipSync({ 'notes.txt': strToU8('notes') })],
    ['a truncated archive', 'invalid_archive', 'PK\x03\x04 truncated before its central directory'],
  ])('%s gives %s and leaves no file', async (_, code, content) => {
    await expect(importContent(context, content)).rejects.toMatchObject({ code });
    expect(context.services.fileStorage.files.size).toBe(0);
  });

  test('more than 50 MB is refused after reading only the header', async () => {
    const readBytes = jest.spyOn(context.services.fileStorage, 'readBytes');

    await expect(importContent(context, new Uint8Array(50_000_001))).rejects.toMatchObject({
      code: 'file_too_large',
    });
    expect(readBytes.mock.calls).toEqual([[expect.any(String), 512]]);
  });
});

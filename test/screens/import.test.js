import { screen } from '@testing-library/react-native';
import { queryRows } from '../support/actions';
import {
  getButton,
  getHeading,
  listLabels,
  openScreen,
  pressButton,
  pressElement,
  renderApp,
} from '../support/renderApp';

const COUNT_LABEL = /^(Added|To add|Already here|Invalid): /;

async function chooseFile(services, content) {
  services.documentPicker.document = content && {
    uri: services.fileStorage.addTemporaryFile(content),
  };
  await pressButton(/Import visits/);
  await pressButton('Choose a file');
}

async function renderImport(content, options) {
  const services = await renderApp(options);
  await openScreen('Settings');
  await chooseFile(services, content);
  return services;
}

function listVisits(services) {
  return queryRows(services, 'SELECT store_id, rating FROM visits ORDER BY visited_at');
}

test('shows no error when the picker is cancelled', async () => {
  await renderImport(null);

  expect(getButton('Choose a file')).not.toBeBusy();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  ['{"visits": [', 'This JSON file is damaged or incomplete.'],
  ['{"name": "other"}', "This file isn't a Mameguri backup or export."],
  ['a,b\n1,2', /^No row of headings was found/],
])('gives the reason for refusing %j', async (content, expectedText) => {
  await renderImport(content);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('restores a backup with its photo on a fresh install', async () => {
  const { fileSharing } = await renderApp({
    visits: [{ storeId: 'kyoto', photoNames: ['latte'] }],
  });
  await openScreen('Settings');
  await pressButton(/Back up with photos/);
  await pressButton('Make a backup');
  screen.unmount();

  await renderImport(fileSharing.sharedFiles[0].bytes);

  expect(getHeading('1 visit added')).toBeOnTheScreen();
  expect(screen.getByText('1 photo restored')).toBeOnTheScreen();
});

describe('JSON', () => {
  const visit = { storeId: 'kyoto', visitedAt: '2024-03-01T03:00:00.000Z', rating: 5 };
  let services;

  beforeEach(async () => {
    const records = [
      { ...visit, id: 'new' },
      { ...visit, id: 'existing' },
      { ...visit, id: 'a', rating: 6 },
      { ...visit, id: 'b', storeId: 'unknown' },
    ];
    services = await renderImport(JSON.stringify(records), { visits: [{ id: 'existing' }] });
  });

  test('counts the added, existing and invalid visits', () => {
    expect(listLabels(COUNT_LABEL)).toEqual(['Added: 1', 'Already here: 1', 'Invalid: 2']);
  });

  test('gives a reason for each invalid visit', () => {
    expect(screen.getByText("The rating isn't a whole number from 1 to 5")).toBeOnTheScreen();
    expect(screen.getByText("The store isn't in the store list or in the file")).toBeOnTheScreen();
  });

  test('does not celebrate', () => {
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(0);
  });

  test('updates the markers', async () => {
    await pressButton('Done');
    await openScreen('Map');

    expect(screen.getByLabelText('visited marker kyoto')).toBeOnTheScreen();
  });
});

describe('CSV with unmatched names', () => {
  const csv = [
    '店舗名,訪問日,評価',
    '京都四条,2024/3/1,5',
    'マメコーヒー 渋谷坂上店,2024/3/2,4',
    '不明な店,2024/3/3,3',
    '京都四条店,someday,3',
  ].join('\n');
  let services;

  beforeEach(async () => {
    services = await renderImport(csv);
  });

  test('previews the result before storing anything', async () => {
    expect(listLabels(COUNT_LABEL)).toEqual(['To add: 1', 'Already here: 0', 'Invalid: 1']);
    expect(screen.getByText('Did you mean 渋谷坂上店 (Tokyo)?')).toBeOnTheScreen();
    expect(await listVisits(services)).toEqual([]);
  });

  test('skips the unmatched names by default', async () => {
    await pressButton('Add 1 visit');

    expect(screen.getByText('2 rows without a store were skipped')).toBeOnTheScreen();
    expect(await listVisits(services)).toEqual([{ store_id: 'kyoto', rating: 5 }]);
  });

  test.each(['Accept', 'Accept 1 suggestion'])(
    'adds the suggested store on "%s"',
    async (label) => {
      await pressButton(label);
      await pressButton('Add 2 visits');

      expect(await listVisits(services)).toContainEqual({ store_id: 'shibuya', rating: 4 });
    }
  );

  test('adds the picked store', async () => {
    await pressElement(screen.getAllByRole('button', { name: 'Pick a store' })[1]);
    await pressButton(/^富山駅前店/);
    await pressButton('Add 2 visits');

    expect(await listVisits(services)).toContainEqual({ store_id: 'toyama-station', rating: 3 });
  });

  test('reverts an accepted suggestion on Skip', async () => {
    await pressButton('Accept');
    await pressButton('Skip');

    expect(getButton('Add 1 visit')).toBeOnTheScreen();
  });

  test('adds nothing from the same file a second time', async () => {
    await pressButton('Add 1 visit');
    await pressButton('Done');

    await chooseFile(services, csv);
    await pressButton('Finish without adding');

    expect(getHeading('No new visits were added')).toBeOnTheScreen();
  });
});

describe('CSV with an unrated row', () => {
  const csv = 'Store,Date,Rating\n京都四条店,2024-03-01,\n渋谷坂上店,2024-03-02,5';

  test('requires a default rating', async () => {
    await renderImport(csv);

    expect(getButton('Add 2 visits')).toBeDisabled();
  });

  test('applies the default rating only to the unrated row', async () => {
    const services = await renderImport(csv);

    await pressButton('3 stars');
    await pressButton('Add 2 visits');

    expect(await listVisits(services)).toEqual([
      { store_id: 'kyoto', rating: 3 },
      { store_id: 'shibuya', rating: 5 },
    ]);
  });
});

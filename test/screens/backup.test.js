import { screen } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors/AppError';
import {
  advanceTime,
  getButton,
  openCheckInForm,
  openScreen,
  pressButton,
  renderApp,
  saveWithRating,
} from '../support/renderApp';

const VISITS = [{ storeId: 'kyoto', photoNames: ['latte'] }];

/** Reports 40% and then waits for the cancellation. */
function createPendingArchive(directoryPath, archivePath, { onProgress, signal }) {
  onProgress(0.4);
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new AppError('cancelled', 'signal was aborted')));
  });
}

describe('export', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ visits: VISITS });
    await openScreen('Settings');
  });

  test('shares the visits as a JSON file', async () => {
    await pressButton(/Export visits/);

    const [{ name, bytes }] = services.fileSharing.sharedFiles;
    expect(name).toBe('mameguri-visits-2027-01-09.json');
    expect(JSON.parse(Buffer.from(bytes)).visits).toMatchObject([{ storeId: 'kyoto', rating: 4 }]);
  });

  test('reports a failure', async () => {
    jest.spyOn(services.fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/Export visits/);

    expect(screen.getByText(/^The export couldn't be made/)).toBeOnTheScreen();
  });
});

test('offers an import when there is nothing to back up', async () => {
  await renderApp();
  await openScreen('Settings');
  await pressButton(/Back up with photos/);

  await pressButton('Import visits');

  expect(getButton('Choose a file')).toBeOnTheScreen();
});

describe('backup', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ visits: VISITS });
    await openScreen('Settings');
    await pressButton(/Back up with photos/);
  });

  test('shares a ZIP file', async () => {
    await pressButton('Make a backup');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { name: 'mameguri-backup-2027-01-09.zip', mimeType: 'application/zip' },
    ]);
  });

  test('opens the share sheet again on request', async () => {
    await pressButton('Make a backup');
    await pressButton('Not yet, save it now');

    expect(services.fileSharing.sharedFiles).toHaveLength(2);
  });

  test('records no date without a confirmation', async () => {
    await pressButton('Make a backup');
    await pressButton('Back');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('records the date on confirmation', async () => {
    await pressButton('Make a backup');
    await pressButton('Yes, I saved it');

    expect(screen.getByText('Last made Jan 9, 2027')).toBeOnTheScreen();
  });

  test('counts the visits that are newer than the backup', async () => {
    await pressButton('Make a backup');
    await pressButton('Yes, I saved it');
    services.clock.now = '2027-01-10T05:00:00.000Z';

    await openScreen('Map');
    await openCheckInForm('kyoto');
    await saveWithRating();
    await pressButton('Back');
    await openScreen('Settings');

    expect(screen.getByText('Last made Jan 9, 2027 · 1 newer visit')).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    services.zipArchive.createArchive = createPendingArchive;

    await pressButton('Make a backup');

    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  test('shares nothing and shows no error after Cancel', async () => {
    services.zipArchive.createArchive = createPendingArchive;
    await pressButton('Make a backup');

    await pressButton('Cancel');

    expect(getButton('Make a backup')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(services.fileSharing.sharedFiles).toEqual([]);
  });

  test('shares nothing when the archive completes after the screen was left', async () => {
    services.zipArchive.createArchive = () => new Promise((resolve) => setTimeout(resolve, 3000));
    await pressButton('Make a backup');

    await pressButton('Back');
    await advanceTime(3000);

    expect(services.fileSharing.sharedFiles).toEqual([]);
  });

  test('reports too little free space before archiving', async () => {
    services.fileStorage.getFreeByteCount = async () => 20_000_000;
    const createArchive = jest.spyOn(services.zipArchive, 'createArchive');

    await pressButton('Make a backup');

    expect(screen.getByText('Not enough space. Free up 31 MB and try again.')).toBeOnTheScreen();
    expect(createArchive).toHaveBeenCalledTimes(0);
  });
});

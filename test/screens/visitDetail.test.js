import { screen } from '@testing-library/react-native';
import { queryRows } from '../support/actions';
import {
  createPickedPhoto,
  emitEvent,
  enterText,
  getButton,
  getHeading,
  listLabels,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({
    visits: [
      {
        storeId: 'toyama-park',
        visitedAt: '2026-12-24T09:00:00.000Z',
        comment: 'Canal view',
        photoNames: ['a', 'b'],
      },
    ],
  });
  await openScreen('History');
  await pressButton(/^富山運河公園店/);
});

test('shows the date, time, rating, comment and photos', () => {
  expect(screen.getByText('Thu, Dec 24, 2026')).toBeOnTheScreen();
  expect(screen.getByText('18:00 · Checked in')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
  expect(screen.getByText('Canal view')).toBeOnTheScreen();
  expect(listLabels(/^Photo \d/)).toEqual(['Photo 1 of 2', 'Photo 2 of 2']);
});

test('shows a placeholder for a missing photo file', async () => {
  await emitEvent(screen.getAllByTestId('photo')[0], 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByLabelText('Photo file is missing')).toBeOnTheScreen();
});

describe('editing', () => {
  beforeEach(() => pressButton('Edit visit'));

  test('shows the change without a celebration', async () => {
    await enterText('Comment', 'Rainy');
    await pressButton('Save');

    expect(screen.getByText('Rainy')).toBeOnTheScreen();
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(0);
  });

  test('updates the card in History', async () => {
    await pressButton('2 stars');
    await pressButton('Save');
    await pressButton('Back');

    expect(getButton('富山運河公園店, Thu, Dec 24, 2026, 2 stars, Canal view')).toBeOnTheScreen();
  });

  test('deletes the files of a removed photo', async () => {
    await pressButton('Remove photo 1');
    await pressButton('Save');

    expect(getButton('Photo 1 of 1')).toBeOnTheScreen();
    expect(services.fileStorage.listPaths('photos')).toHaveLength(2);
  });

  test('adds a photo', async () => {
    services.photoPicker.photos = [createPickedPhoto(services, 'c')];
    await pressButton('Library');
    await pressButton('Save');

    expect(getButton('Photo 3 of 3')).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    await pressButton('2 stars');
    await pressButton('Remove photo 1');
    await pressButton('Close');
    await pressButton('Discard');

    expect(await queryRows(services, 'SELECT rating FROM visits')).toEqual([{ rating: 4 }]);
    expect(services.fileStorage.listPaths('photos')).toHaveLength(4);
  });
});

describe('moving to another store', () => {
  beforeEach(async () => {
    await pressButton('Edit visit');
    await pressButton('Change store');
    await pressButton(/^富山駅前店/);
    await pressButton('Save');
  });

  test('keeps the photos', () => {
    expect(screen.getByText('富山駅前店')).toBeOnTheScreen();
    expect(getButton('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('moves the visited marker', async () => {
    await pressButton('Back');
    await openScreen('Map');

    expect(listLabels(/^visited marker/)).toEqual(['visited marker toyama-station']);
  });
});

describe('deleting', () => {
  test('keeps the visit on Cancel', async () => {
    await pressButton('Delete visit');
    await pressButton('Cancel');

    expect(await queryRows(services, 'SELECT id FROM visits')).toHaveLength(1);
  });

  test('returns to History with a toast', async () => {
    await pressButton('Delete visit');
    await pressButton('Delete');

    expect(screen.getByText('Visit deleted')).toBeOnTheScreen();
    expect(getHeading('No visits yet — check in from the map')).toBeOnTheScreen();
  });

  test('reports a failure and keeps the visit on screen', async () => {
    jest
      .spyOn(services.database.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Delete visit');
    await pressButton('Delete');

    expect(screen.getByText("The visit couldn't be deleted. Try again.")).toBeOnTheScreen();
    expect(screen.getByText('Canal view')).toBeOnTheScreen();
  });

  test('closes an earlier screen of the same visit on the way back', async () => {
    await pressButton(/富山運河公園店/);
    await pressButton(/^Dec 24, 2026/);
    await pressButton('Delete visit');
    await pressButton('Delete');

    await pressButton('Back');

    expect(getHeading('History')).toBeOnTheScreen();
  });
});

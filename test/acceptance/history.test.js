import { screen } from '@testing-library/react-native';
import { listRowLabels, openScreen, pressButton, renderApp, selectTab } from '../support/renderApp';

describe('acceptance check 9: delete visit', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ visits: [{ storeId: 'toyama-park', photoNames: ['latte'] }] });
    await openScreen('History');
    await pressButton(/^富山運河公園店/);
    await pressButton('Delete visit');
  });

  test('marks the marker as unvisited', async () => {
    await pressButton('Delete');
    await openScreen('Map');

    expect(screen.getByLabelText('unvisited marker toyama-park')).toBeOnTheScreen();
  });

  test('removes the photo file and its thumbnail', async () => {
    expect(services.fileStorage.listPaths('photos')).toHaveLength(2);

    await pressButton('Delete');

    expect(services.fileStorage.listPaths('photos')).toEqual([]);
  });
});

describe('acceptance check 11: calendar', () => {
  beforeEach(async () => {
    await renderApp({
      visits: [
        { storeId: 'shibuya', visitedAt: '2027-01-02T01:00:00.000Z' },
        { storeId: 'kyoto', visitedAt: '2027-01-02T09:00:00.000Z' },
        { storeId: 'toyama-park', visitedAt: '2027-01-05T01:00:00.000Z' },
      ],
    });
    await openScreen('Review');
    await selectTab('Calendar');
  });

  test('shows two dots for visits on two days', () => {
    expect(screen.getAllByTestId('visit-dot')).toHaveLength(2);
  });

  test('lists the visits of the tapped day', async () => {
    await pressButton('Saturday, January 2, 2 visits');

    expect(listRowLabels(/店,/)).toEqual([
      '京都四条店, 18:00 · Kyoto, 4 stars',
      '渋谷坂上店, 10:00 · Tokyo, 4 stars',
    ]);
  });
});

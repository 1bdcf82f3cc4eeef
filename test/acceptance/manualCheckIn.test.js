import { screen } from '@testing-library/react-native';
import { queryRows } from '../support/actions';
import { longPressMap, pressButton, renderApp, saveWithRating } from '../support/renderApp';

describe('acceptance check 5: manual check-in', () => {
  test('stores a visit with source "manual"', async () => {
    const services = await renderApp();

    await longPressMap({ lat: 36.709, lng: 137.21 });
    await pressButton(/^富山運河公園店/);
    await saveWithRating();

    expect(await queryRows(services, 'SELECT store_id, source FROM visits')).toEqual([
      { store_id: 'toyama-park', source: 'manual' },
    ]);
  });
});

describe('acceptance check 6: manual check-in with no store nearby', () => {
  test('shows "No store here" in the open sea', async () => {
    await renderApp();

    await longPressMap({ lat: 39, lng: 134 });

    expect(screen.getByText('No store here')).toBeOnTheScreen();
  });
});

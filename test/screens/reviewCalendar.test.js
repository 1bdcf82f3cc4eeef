import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  openScreen,
  pressButton,
  renderApp,
  selectTab,
} from '../support/renderApp';

beforeEach(async () => {
  await renderApp({ visits: [{ storeId: 'kyoto', visitedAt: '2015-05-10T03:00:00.000Z' }] });
  await openScreen('Review');
  await selectTab('Calendar');
});

test('opens on today, which has no visits', () => {
  expect(getButton('Saturday, January 9, 0 visits')).toBeSelected();
  expect(screen.getByText(/^No visits on this day/)).toBeOnTheScreen();
});

test('disables future days and months', () => {
  expect(getButton('Sunday, January 10, 0 visits')).toBeDisabled();
  expect(getButton('Next month')).toBeDisabled();
});

test('steps back across the year boundary', async () => {
  await pressButton('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

describe('jumping to a month in three taps', () => {
  beforeEach(async () => {
    await pressButton('January 2027, Choose a month');
    await pressButton('2015');
    await pressButton('May');
  });

  test('lists the first day of that month with a visit', () => {
    expect(getHeading('Sunday, May 10')).toBeOnTheScreen();
    expect(getButton('京都四条店, 12:00 · Kyoto, 4 stars')).toBeOnTheScreen();
  });

  test('removes the dot once the listed visit is deleted', async () => {
    await pressButton(/^京都四条店/);
    await pressButton('Delete visit');
    await pressButton('Delete');

    expect(screen.getByText('May 2015')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('visit-dot')).toHaveLength(0);
  });
});

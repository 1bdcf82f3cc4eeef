/** @jest-environment ./test/screens/support/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { getButton, getHeading, openScreen, renderApp, selectTab } from '../support/renderApp';

describe.each([
  ['Pacific/Honolulu', 600],
  ['Europe/London', 0],
  ['Asia/Tokyo', -540],
])('a visit at 2024-03-01 07:30 Japan time, with the device in %s', (timeZone, offsetMinutes) => {
  const visitedAt = '2024-02-29T22:30:00.000Z';

  beforeEach(async () => {
    globalThis.setTimeZone(timeZone);
    expect(new Date(visitedAt).getTimezoneOffset()).toBe(offsetMinutes);
    await renderApp({ now: '2024-03-01T00:00:00.000Z', visits: [{ storeId: 'kyoto', visitedAt }] });
  });

  test('is on 1 March in History', async () => {
    await openScreen('History');

    expect(getHeading('March 2024')).toBeOnTheScreen();
    expect(getButton('京都四条店, Fri, Mar 1, 4 stars')).toBeOnTheScreen();
  });

  test('is on 1 March in the calendar', async () => {
    await openScreen('Review');
    await selectTab('Calendar');

    expect(getButton('Friday, March 1, 1 visit')).toBeSelected();
    expect(getButton('京都四条店, 07:30 · Kyoto, 4 stars')).toBeOnTheScreen();
  });

  test('is in March in the chart', async () => {
    await openScreen('Review');

    expect(screen.getByLabelText(/February 2024: 0, March 2024: 1$/)).toBeOnTheScreen();
  });
});

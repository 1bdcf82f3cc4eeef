import { screen, within } from '@testing-library/react-native';
import CelebrationCard from '../../src/screens/celebration/CelebrationCard';
import {
  advanceTime,
  getHeading,
  openCheckInForm,
  queryButton,
  renderApp,
  saveWithRating,
} from '../support/renderApp';

async function checkIn(storeId, options) {
  await renderApp(options);
  await openCheckInForm(storeId);
  await saveWithRating();
}

test('shows prefecture and national progress on a first visit', async () => {
  await checkIn('toyama-park');

  expect(screen.getByText('1 more to complete Toyama')).toBeOnTheScreen();
  expect(screen.getByText('1/2')).toBeOnTheScreen();
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

test('says when the visit completes a prefecture', async () => {
  await checkIn('toyama-park', { visits: [{ storeId: 'toyama-station' }] });

  expect(screen.getByText("You've visited every store in Toyama")).toBeOnTheScreen();
});

test('announces only the new achievements', async () => {
  await checkIn('toyama-park', { visits: [{ storeId: 'toyama-station' }] });

  expect(screen.getByText('All Toyama')).toBeOnTheScreen();
  expect(screen.queryByText('First store')).not.toBeOnTheScreen();
});

test('announces the tenth visit to a store', async () => {
  await checkIn('kyoto', { visits: Array(9).fill({ storeId: 'kyoto' }) });

  expect(getHeading('Welcome back!')).toBeOnTheScreen();
  expect(screen.getByText('10 visits to one store')).toBeOnTheScreen();
});

test('ends by itself, with no card, on an ordinary return visit', async () => {
  await checkIn('kyoto', { visits: [{ storeId: 'kyoto' }] });
  expect(queryButton('Done')).not.toBeOnTheScreen();

  await advanceTime(4000);

  expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
});

test("shows the store's stamp on a first visit", async () => {
  await checkIn('kyoto');

  const card = screen.UNSAFE_getByType(CelebrationCard);
  expect(
    within(card).getByTestId('store-stamp', { includeHiddenElements: true })
  ).toBeOnTheScreen();
});

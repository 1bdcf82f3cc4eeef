import { screen } from '@testing-library/react-native';
import {
  getButton,
  getHeading,
  openScreen,
  pressButton,
  pressMarker,
  renderApp,
  returnToForeground,
  selectTab,
} from '../support/renderApp';

const VISITS = [{ storeId: 'kyoto', visitedAt: '2027-01-02T03:00:00.000Z' }];

test('checks in and celebrates in Japanese', async () => {
  await renderApp({ language: 'ja' });

  await pressMarker('toyama-park');
  await pressButton('チェックイン');
  await pressButton('星4つ');
  await pressButton('保存');

  expect(screen.getByText('この店舗は1回目！')).toBeOnTheScreen();
  expect(screen.getByText('富山県制覇まであと1店舗')).toBeOnTheScreen();
});

test('formats the dates of History in Japanese', async () => {
  await renderApp({ language: 'ja', visits: VISITS });

  await openScreen('履歴');

  expect(getHeading('2027年1月')).toBeOnTheScreen();
  expect(getButton('京都四条店, 1月2日（土）, 星4つ')).toBeOnTheScreen();
});

test('labels the calendar in Japanese', async () => {
  await renderApp({ language: 'ja', visits: VISITS });

  await openScreen('ふりかえり');
  await selectTab('カレンダー');

  expect(getButton('1月2日（土）, 1回')).toBeOnTheScreen();
});

test("follows a change of the phone's language on return to the foreground", async () => {
  const services = await renderApp();

  services.appInfo.getLanguageCodes = () => ['ja'];
  await returnToForeground();

  expect(screen.getByRole('tab', { name: '未訪問' })).toBeOnTheScreen();
});

test('falls back to English for another language', async () => {
  await renderApp({ language: 'fr' });

  expect(getButton('My location')).toBeOnTheScreen();
});

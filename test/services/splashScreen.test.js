import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { splashScreen } from '../../src/services/splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

test('keeps the splash screen visible from the moment that the module loads', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hideSplash hides the splash screen', () => {
  splashScreen.hideSplash();

  expect(hide).toHaveBeenCalledTimes(1);
});

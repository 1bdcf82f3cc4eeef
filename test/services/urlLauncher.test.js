import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { urlLauncher } from '../../src/services/urlLauncher';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

test('opens a web page in the system browser view', async () => {
  await urlLauncher.openWebPage('https://example.com/stores/1');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/stores/1');
});

test('rejects a page whose scheme is not HTTP or HTTPS', async () => {
  await expect(urlLauncher.openWebPage('tel:0312345678')).rejects.toThrow('HTTP or HTTPS');
});

test("opens directions in the platform's maps app", async () => {
  await urlLauncher.openDirections({ lat: 35.6, lng: 139.7, name: 'Ginza' });

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=35.6,139.7&q=Ginza',
      android: 'geo:35.6,139.7?q=35.6,139.7(Ginza)',
    })
  );
});

test('escapes the URL delimiters in a store name', async () => {
  await urlLauncher.openDirections({ lat: 35.6, lng: 139.7, name: 'A&B #1 (店)' });

  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('A%26B%20%231%20%28%E5%BA%97%29')
  );
});

test("opens the app's page of the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await urlLauncher.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

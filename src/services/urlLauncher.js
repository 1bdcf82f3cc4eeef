import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

const HTTP_URL_PATTERN = /^https?:\/\//i;

// Parentheses delimit the label of a geo: URI, and encodeURIComponent does not escape them.
function encodeLabel(text) {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

function getDirectionsUrl({ lat, lng, name }) {
  const coordinates = `${lat},${lng}`;
  return Platform.OS === 'android'
    ? `geo:${coordinates}?q=${coordinates}(${encodeLabel(name)})`
    : `https://maps.apple.com/?daddr=${coordinates}&q=${encodeLabel(name)}`;
}

export const urlLauncher = {
  async openWebPage(url) {
    // Android would pass any other scheme to the app that handles it.
    if (!HTTP_URL_PATTERN.test(url)) throw new Error(`Expected an HTTP or HTTPS url, got ${url}`);
    await openBrowserAsync(url);
  },

  async openAppSettings() {
    await Linking.openSettings();
  },

  async openDirections(destination) {
    await Linking.openURL(getDirectionsUrl(destination));
  },
};

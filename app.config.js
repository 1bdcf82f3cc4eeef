const { version } = require('./package.json');

const APP_ID = 'app.mameguri';

// The first two equal `background` in src/constants/theme.js, so the splash fades into the app.
const LIGHT_BACKGROUND = '#f6efe7';
const DARK_BACKGROUND = '#17100c';
const ICON_BACKGROUND = '#3a2418';

const ENGLISH_TEXT = {
  name: 'Mameguri',
  camera: 'Mameguri uses the camera to take photos for your visits.',
  photos: 'Mameguri adds the photos you choose to your visits.',
  location: 'Mameguri uses your location to show where you are and which stores are nearby.',
};

const JAPANESE_TEXT = {
  name: 'まめぐり',
  camera: '訪問の記録に添える写真を撮るために、カメラを使用します。',
  photos: '選んだ写真を訪問の記録に追加するために、写真ライブラリを使用します。',
  location: '現在地と近くの店舗を表示するために、位置情報を使用します。',
};

function createLocale(text) {
  return {
    ios: {
      CFBundleDisplayName: text.name,
      NSCameraUsageDescription: text.camera,
      NSPhotoLibraryUsageDescription: text.photos,
      NSLocationWhenInUseUsageDescription: text.location,
    },
    android: { app_name: text.name },
  };
}

module.exports = {
  name: ENGLISH_TEXT.name,
  slug: 'mameguri',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: createLocale(ENGLISH_TEXT), ja: createLocale(JAPANESE_TEXT) },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // A phone that is restored from a backup must keep the diagnostics opt-out.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    // Cloud backup would copy visits and photos off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND,
    },
    // WRITE_EXTERNAL_STORAGE stays, because the camera requires it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH_TEXT.camera,
        photosPermission: ENGLISH_TEXT.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH_TEXT.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  extra: {
    catalogUrl: process.env.EXPO_PUBLIC_CATALOG_URL ?? '',
    diagnosticsUrl: process.env.EXPO_PUBLIC_DIAGNOSTICS_URL ?? '',
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '',
  },
};

import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '..', '..');

function runExpoCommand(binaryName, commandArguments) {
  const binaryPath = path.join(PROJECT_ROOT, 'node_modules', 'expo', 'bin', binaryName);
  const output = execFileSync(process.execPath, [binaryPath, ...commandArguments, '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  });
  return JSON.parse(output);
}

/** Returns the manifests that Gradle merges into a release build from the autolinked libraries. */
function readLibraryManifests() {
  const { modules } = runExpoCommand('autolinking', ['resolve', '-p', 'android']);
  const { dependencies } = runExpoCommand('autolinking', ['react-native-config', '-p', 'android']);
  const sourceDirectories = [
    ...modules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  const manifestPaths = sourceDirectories
    .map((directory) => path.join(directory, 'src', 'main', 'AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function getMergedPermissions(manifests) {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

function getUsageDescriptionKeys(plist) {
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

const config = runExpoCommand('cli', ['config', '--type', 'introspect']);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const appManifest = config._internal.modResults.android.manifest;

describe('Android', () => {
  test('declares exactly the expected permissions', async () => {
    const libraryManifests = await readLibraryManifests();

    expect(getMergedPermissions([appManifest, ...libraryManifests])).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('disables cloud backup', () => {
    const [application] = appManifest.manifest.application;

    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  test('declares exactly the expected usage descriptions', () => {
    expect(getUsageDescriptionKeys(infoPlist)).toEqual([
      'NSCameraUsageDescription',
      // Added by expo-dev-client, whose build phase removes it from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['en', 'ja'])('has the usage descriptions in the locale %s', (languageCode) => {
    expect(getUsageDescriptionKeys(config.locales[languageCode].ios)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no entitlements', () => {
    expect(entitlements).toEqual({});
  });

  test('includes the settings in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

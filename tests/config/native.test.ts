import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  }),
);
const { android, ios } = config._internal.modResults;

test('Android asks for the permissions that Regu needs, and no others', () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = declared
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  // The build merges in the libraries' own manifests.
  const merged = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) =>
      [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
        ([, name]) => name,
      ),
    );

  const asked = new Set(
    [...declared.map((entry) => entry['android:name']), ...merged].filter(
      (name) => !blocked.includes(name),
    ),
  );
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('storage is asked for only up to Android 9, where the camera needs it', () => {
  const entries = android.manifest.manifest['uses-permission'].filter(({ $ }) =>
    $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
  );
  expect(entries).toMatchObject([{ $: { 'android:maxSdkVersion': '28' } }]);
});

test('iOS runs in the background for location alone, and has no push entitlement', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.entitlements).toEqual({});
});

test('iOS has the purpose texts that Regu needs and no others, in both languages', () => {
  const purposes = Object.fromEntries(
    Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
  expect(purposes).toEqual(config.locales.en.ios);
  expect(Object.keys(purposes).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(Object.keys(config.locales.id.ios)).toEqual(Object.keys(config.locales.en.ios));
});

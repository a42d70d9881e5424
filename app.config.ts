import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

const APP_ID = 'id.regu.app';
const BUILD_NUMBER = 1;
const BLACK = '#000000';
const PAGE = '#E0E0E0';
const ACCENT = '#FFA500';

const purposes = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Regu records where you clock in and out.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'From clock-in until clock-out, Regu shows your position to your managers, also while the app is closed.',
    NSCameraUsageDescription:
      'Regu uses the camera for your clock-in selfie, for photos of work and papers, and to scan barcodes.',
    NSPhotoLibraryUsageDescription: 'Regu attaches the photos that you choose to your records.',
    NSMicrophoneUsageDescription:
      'Regu uses the microphone only while you record a voice message for the assistant.',
  },
  id: {
    NSLocationWhenInUseUsageDescription: 'Regu mencatat lokasi absen masuk dan absen pulang Anda.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Sejak absen masuk hingga absen pulang, Regu menunjukkan posisi Anda kepada manajer, juga saat aplikasi ditutup.',
    NSCameraUsageDescription:
      'Regu memakai kamera untuk selfie absen, foto pekerjaan dan berkas, serta memindai barcode.',
    NSPhotoLibraryUsageDescription: 'Regu melampirkan foto yang Anda pilih pada catatan Anda.',
    NSMicrophoneUsageDescription:
      'Regu memakai mikrofon hanya saat Anda merekam pesan suara untuk asisten.',
  },
};

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;

const config = {
  name: 'Regu',
  slug: 'regu',
  scheme: 'regu',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: { en: { ios: purposes.en }, id: { ios: purposes.id } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would put one phone's session and outbox on another.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLACK },
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE'],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    'expo-font',
    ['expo-localization', { supportedLocales: ['id', 'en'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: PAGE },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposes.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          purposes.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-camera', { cameraPermission: purposes.en.NSCameraUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: purposes.en.NSCameraUsageDescription,
        photosPermission: purposes.en.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: purposes.en.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
  ],
} satisfies ExpoConfig;

// Two libraries ask for these on every app's behalf. Regu has no background fetch and no push.
const withoutBackgroundFetch: ConfigPlugin = (app) =>
  withInfoPlist(app, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });

const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// Up to Android 9, the image picker opens the camera only with this permission. Later ones never ask.
const withStorageUpToAndroid9: ConfigPlugin = (app) =>
  withAndroidManifest(app, (mod) => {
    for (const { $ } of mod.modResults.manifest['uses-permission'] ?? []) {
      if ($['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
    return mod;
  });

export default withStorageUpToAndroid9(withoutPush(withoutBackgroundFetch(config)));

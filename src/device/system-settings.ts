import { Linking, Platform } from 'react-native';

const ANDROID_PAGES = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  batterySaver: 'android.settings.BATTERY_SAVER_SETTINGS',
  batteryLimits: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** A page cannot open its browser's settings. */
export const canOpenSystemSettings = Platform.OS !== 'web';

/** Opens the named page where the system has it, and otherwise Regu's own. */
export async function openSystemSettings(page?: keyof typeof ANDROID_PAGES) {
  if (page && Platform.OS === 'android') {
    await Linking.sendIntent(ANDROID_PAGES[page]).catch(() => Linking.openSettings());
  } else if (canOpenSystemSettings) {
    await Linking.openSettings();
  }
}

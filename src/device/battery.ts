import * as Battery from 'expo-battery';
import { manufacturer } from 'expo-device';
import { Platform } from 'react-native';

export async function batteryPercent() {
  const level = await Battery.getBatteryLevelAsync().catch(() => -1);
  return level < 0 ? null : Math.round(level * 100);
}

export async function readBatteryLimits() {
  const [saverOn, appRestricted] = await Promise.all([
    Battery.isLowPowerModeEnabledAsync(),
    Battery.isBatteryOptimizationEnabledAsync(),
  ]);
  return { saverOn, appRestricted };
}

const MAKERS = {
  xiaomi: /xiaomi|redmi|poco/i,
  oppo: /oppo|realme|oneplus/i,
  vivo: /vivo|iqoo/i,
  infinix: /infinix|tecno|itel/i,
  samsung: /samsung/i,
  other: /^/,
};

/** Which maker's steps exempt an app from being stopped. Only Android needs any. */
export function phoneMaker() {
  if (Platform.OS !== 'android') return undefined;
  const makers = Object.keys(MAKERS) as (keyof typeof MAKERS)[];
  return makers.find((maker) => MAKERS[maker].test(manufacturer ?? ''));
}

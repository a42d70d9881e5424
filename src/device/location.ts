import * as Location from 'expo-location';
import { SECOND } from '@domain/time';
import type { Fix } from '@domain/tracking/fix';

export type Grant = 'granted' | 'denied' | 'undetermined';

export interface LocationAccess {
  switchedOn: boolean;
  foreground: Grant;
  background: Grant;
  precise: boolean;
}

export async function readLocationAccess(): Promise<LocationAccess> {
  const [switchedOn, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    // Expo Go declares no background permission, and throws when asked about it.
    Location.getBackgroundPermissionsAsync().catch(() => null),
  ]);
  return {
    switchedOn,
    foreground: foreground.status,
    background: background?.status ?? 'denied',
    precise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
  };
}

/** Shows the system's prompt. Once it is `blocked`, only the system's settings can grant it. */
export async function askForLocation(when: 'foreground' | 'background') {
  const { granted, canAskAgain } = await (when === 'foreground'
    ? Location.requestForegroundPermissionsAsync()
    : Location.requestBackgroundPermissionsAsync());
  return { granted, blocked: !granted && !canAskAgain };
}

export function toFix({ coords, timestamp, mocked }: Location.LocationObject): Fix {
  const { accuracy } = coords;
  return {
    at: Math.round(timestamp),
    // iOS marks a position that is not valid with a negative accuracy.
    lat: accuracy && accuracy < 0 ? NaN : coords.latitude,
    lng: coords.longitude,
    acc: accuracy ? Math.ceil(accuracy) : null,
    mocked,
  };
}

/** Reports fixes while the app is open, until the returned function is called. */
export function watchFixes(onFix: (fix: Fix) => void): () => void {
  const watch = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 2 * SECOND,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    (location) => onFix(toFix(location)),
    // It fails only for lack of access, which readLocationAccess reports.
  ).catch(() => null);
  return () => void watch.then((subscription) => subscription?.remove());
}

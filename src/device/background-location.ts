import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { SECOND } from '@domain/time';
import type { Fix } from '@domain/tracking/fix';
import { toFix } from './location';

const TASK = 'regu-shift-tracking';
const FIX_INTERVAL = 15 * SECOND;

export const hasBackgroundLocation = !isRunningInExpoGo();

/** A wake with an error, such as a revoked permission, arrives as one with no fixes. */
export function defineLocationTask(onWake: (fixes: Fix[]) => Promise<void>) {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    onWake((data?.locations ?? []).map(toFix)),
  );
}

export function startLocationTask(notice: { title: string; body: string }) {
  // No option means "5 minutes or 100 m", so we take every fix and apply that rule ourselves.
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: FIX_INTERVAL,
    distanceInterval: 0,
    // iOS ignores timeInterval, and would otherwise wake us every second.
    deferredUpdatesInterval: FIX_INTERVAL - 2 * SECOND,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      killServiceOnDestroy: false,
    },
  });
}

export async function stopLocationTask() {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

import {
  defineLocationTask,
  hasBackgroundLocation,
  startLocationTask,
  stopLocationTask,
} from '@/device/background-location';
import { watchFixes } from '@/device/location';
import { isInBackground } from '@/device/presence';
import type { Fix } from '@domain/tracking/fix';
import { noticeText } from './reminders';

let deliver: (fixes: Fix[]) => Promise<void>;
let stopWatch: (() => void) | undefined;
/** Unknown at first: a task outlives the process that started it. */
let isTaskRunning: boolean | undefined;

export function feedFixesTo(onFixes: typeof deliver) {
  deliver = onFixes;
  defineLocationTask(onFixes);
}

/** After a reboot or a kill the task is still registered, though its service is gone. */
export function doubtFeed() {
  isTaskRunning = undefined;
}

export async function startFeed() {
  if (!hasBackgroundLocation) {
    stopWatch ??= watchFixes((fix) => void deliver([fix]));
  } else if (!isTaskRunning && !isInBackground()) {
    // Android refuses this from the background. A start that fails is tried at the next check.
    isTaskRunning = await startLocationTask(await noticeText('running')).then(
      () => true,
      () => undefined,
    );
  }
}

export async function stopFeed() {
  stopWatch?.();
  stopWatch = undefined;
  if (hasBackgroundLocation && isTaskRunning !== false) await stopLocationTask();
  isTaskRunning = false;
}

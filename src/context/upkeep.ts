import { focusManager, onlineManager } from '@tanstack/react-query';
import { isInBackground, onForegroundChange, onReconnect } from '@/device/presence';
import { isSyncDue, sync } from '@/sync/sync';
import { doubtFeed } from '@/tracking/feed';
import { reconcileTracking } from '@/tracking/reconcile';
import { SECOND } from '@domain/time';

const CHECK_INTERVAL = 5 * SECOND;
const SYNC_INTERVAL = 30 * SECOND;

// It fails only when storage is full, which Home shows, and sending is what makes room.
const reconcile = () => reconcileTracking().catch(() => false);

/** Acts on whatever was just stored: starts or stops tracking, then tells the server. */
export const catchUp = () => reconcile().then(sync);

/** Keeps tracking and the outbox moving while the app is open. */
export function startUpkeep() {
  void catchUp();
  const timer = setInterval(async () => {
    if (isInBackground()) return;
    if ((await reconcile()) || isSyncDue(SYNC_INTERVAL)) void sync();
  }, CHECK_INTERVAL);

  const stops = [
    () => clearInterval(timer),
    onForegroundChange((inForeground) => {
      focusManager.setFocused(inForeground);
      if (!inForeground) return;
      doubtFeed();
      void catchUp();
    }),
    onReconnect(() => {
      // Queries refetch on this change, and are never held back by it.
      onlineManager.setOnline(false);
      onlineManager.setOnline(true);
      void sync();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

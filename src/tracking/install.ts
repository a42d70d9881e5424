import { listenToSync } from '@/sync/sync';
import { feedFixesTo } from './feed';
import { followServer } from './follow-server';
import { stopAfterSignOut } from './sign-out';
import { handleWake } from './wake';

export function installTracking() {
  feedFixesTo(handleWake);
  listenToSync({ learned: followServer, signedOut: stopAfterSignOut });
}

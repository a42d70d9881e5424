import { hasBackgroundLocation } from '@/device/background-location';
import type { LocationAccess } from '@/device/location';
import type { TrackingMode } from '@domain/shifts';

export const isPermitted = (access: LocationAccess) =>
  access.foreground === 'granted' && (access.background === 'granted' || !hasBackgroundLocation);

/** How tracking stands, and why. `before` tells a permission taken back from one never given. */
export function trackingModeFor(
  consented: boolean,
  access: LocationAccess,
  before: TrackingMode = 'refused',
): TrackingMode {
  if (!consented) return 'refused';
  // Ahead of the permission, which iOS reports as denied while location is off.
  if (!access.switchedOn && before !== 'refused') return 'locationOff';
  if (!isPermitted(access)) return before === 'refused' ? 'refused' : 'revoked';
  if (!access.switchedOn) return 'locationOff';
  return hasBackgroundLocation ? 'background' : 'foreground';
}

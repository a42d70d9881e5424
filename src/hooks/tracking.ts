import { useQueryClient } from '@tanstack/react-query';
import { invalidateReads } from '@/context/invalidate';
import { useMember } from '@/context/MemberProvider';
import { catchUp } from '@/context/upkeep';
import { hasBackgroundLocation } from '@/device/background-location';
import { readBatteryLimits } from '@/device/battery';
import { askForLocation, readLocationAccess } from '@/device/location';
import { areNotificationsAllowed, askForNotifications } from '@/device/notifications';
import { openSystemSettings } from '@/device/system-settings';
import { recordConsent, trackOnThisPhone } from '@/tracking/consent';
import { trackingModeFor } from '@/tracking/mode';
import { isTrackingOn } from '@domain/shifts';
import { SECOND } from '@domain/time';
import { useActiveShift } from './clock';
import { useRead } from './data';

// Polled, as the quick-settings shade switches location without the app leaving the foreground.
const PHONE_STATE = { refetchInterval: 3 * SECOND, meta: { fleeting: true } };

export const useLocationAccess = () =>
  useRead(['phone', 'location'], readLocationAccess, PHONE_STATE).data;

export const usePhoneLimits = () =>
  useRead(
    ['phone', 'limits'],
    async () => ({
      ...(await readBatteryLimits()),
      notifications: await areNotificationsAllowed(),
    }),
    PHONE_STATE,
  ).data;

/** How tracking stands on the active shift or, with none, how it would after a clock-in. */
export function useTrackingStatus() {
  const shift = useActiveShift();
  const access = useLocationAccess();
  const { consent } = useMember();
  if (shift)
    return shift.trackedHere || shift.tracking === 'noPhone' ? shift.tracking : 'elsewhere';
  if (!consent) return 'unasked';
  if (!access) return undefined;
  const mode = trackingModeFor(consent.granted, access);
  return isTrackingOn(mode) ? 'ready' : mode;
}

/** The explanation comes before the first answer, and again before a new phone's system prompt. */
export function useNeedsExplanation() {
  const { consent } = useMember();
  const access = useLocationAccess();
  if (!consent) return true;
  return consent.granted && hasBackgroundLocation && access?.background === 'undetermined';
}

async function askOrOpenSettings(when: 'foreground' | 'background') {
  const wasDenied = (await readLocationAccess())[when] === 'denied';
  // Somebody who has only just said no is not sent on to the settings.
  if ((await askForLocation(when)).blocked && wasDenied) await openSystemSettings();
}

export function useTrackingActions() {
  const client = useQueryClient();
  const { company } = useMember();

  const thenCatchUp = (change: () => Promise<unknown>) => async () => {
    await change();
    await invalidateReads(client, { queryKey: ['phone'] });
    void catchUp();
  };

  return {
    agree: thenCatchUp(async () => {
      await recordConsent(company.id, true);
      const { granted } = await askForLocation('foreground');
      if (granted && hasBackgroundLocation) await askForLocation('background');
      await askForNotifications();
    }),
    decline: thenCatchUp(() => recordConsent(company.id, false)),
    trackHere: thenCatchUp(trackOnThisPhone),
    allowLocation: thenCatchUp(() => askOrOpenSettings('foreground')),
    allowBackground: thenCatchUp(() => askOrOpenSettings('background')),
    allowNotifications: thenCatchUp(
      async () => (await askForNotifications()) || openSystemSettings(),
    ),
  };
}

import { hasBackgroundLocation } from '@/device/background-location';
import { phoneMaker } from '@/device/battery';
import { canOpenSystemSettings, openSystemSettings } from '@/device/system-settings';
import { useLocationAccess, usePhoneLimits, useTrackingActions } from '@/hooks/tracking';
import type { Words } from '@/locales';

interface Check {
  name: keyof Words['tracking']['checks'];
  passes: boolean;
  mend?: () => unknown;
}

/** What tracking needs of this phone, in the order to mend it. */
export function useChecks({
  consented,
  explain,
}: {
  consented: boolean;
  explain: () => void;
}): Check[] | undefined {
  const access = useLocationAccess();
  const limits = usePhoneLimits();
  const actions = useTrackingActions();
  if (!access || !limits) return undefined;

  const canAsk = canOpenSystemSettings || access.foreground !== 'denied';
  const mustExplain = !consented || access.background === 'undetermined';
  const checks: (Check | false)[] = [
    { name: 'consent', passes: consented, mend: explain },
    canOpenSystemSettings && {
      name: 'switchedOn',
      passes: access.switchedOn,
      mend: () => openSystemSettings('location'),
    },
    {
      name: 'permission',
      passes: access.foreground === 'granted',
      mend: canAsk ? actions.allowLocation : undefined,
    },
    hasBackgroundLocation && {
      name: 'background',
      passes: access.background === 'granted',
      mend: mustExplain ? explain : actions.allowBackground,
    },
    canOpenSystemSettings && {
      name: 'precise',
      passes: access.precise,
      mend: () => openSystemSettings(),
    },
    canOpenSystemSettings && {
      name: 'saver',
      passes: !limits.saverOn,
      mend: () => openSystemSettings('batterySaver'),
    },
    phoneMaker() !== undefined && {
      name: 'unrestricted',
      passes: !limits.appRestricted,
      mend: () => openSystemSettings('batteryLimits'),
    },
    limits.notifications !== null && {
      name: 'notifications',
      passes: limits.notifications,
      mend: actions.allowNotifications,
    },
  ];
  return checks.filter((check) => check !== false);
}

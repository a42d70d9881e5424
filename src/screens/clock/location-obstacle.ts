import type { LocationAccess } from '@/device/location';
import { canOpenSystemSettings, openSystemSettings } from '@/device/system-settings';
import { useTrackingActions } from '@/hooks/tracking';
import { useT, type Words } from '@/locales';

export interface Obstacle {
  reason: keyof Words['clock']['obstacles'];
  remedy?: { label: string; onPress: () => unknown };
}

/** What keeps this phone from ever getting a fix, and the way past it. */
export function useLocationObstacle(access: LocationAccess | undefined): Obstacle | null {
  const t = useT();
  const { allowLocation } = useTrackingActions();
  const inSettings = (page?: 'location') => ({
    label: t('common.openSettings'),
    onPress: () => openSystemSettings(page),
  });

  if (!access) return null;
  if (!access.switchedOn) return { reason: 'switchedOff', remedy: inSettings('location') };
  if (access.foreground === 'denied' && !canOpenSystemSettings)
    return { reason: 'blockedInBrowser' };
  if (access.foreground !== 'granted') {
    return {
      reason: 'notAllowed',
      remedy: { label: t('clock.allowLocation'), onPress: allowLocation },
    };
  }
  return access.precise ? null : { reason: 'approximate', remedy: inSettings() };
}

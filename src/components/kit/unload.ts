import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before it reloads or closes the page, which navigation never hears of. */
export function useUnloadWarning(isNeeded: boolean) {
  useEffect(() => {
    if (!isNeeded || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isNeeded]);
}

import { SECOND } from '@domain/time';
import type * as Phone from './location';

// Safari goes on answering "prompt" after the user has allowed location for the visit.
let answered: Phone.Grant = 'undetermined';

const noteFailure = (error: GeolocationPositionError) => {
  if (error.code === error.PERMISSION_DENIED) answered = 'denied';
};

export const readLocationAccess: typeof Phone.readLocationAccess = async () => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  const grant = state === 'prompt' ? answered : state;
  return { switchedOn: true, foreground: grant, background: 'denied', precise: true };
};

export const askForLocation: typeof Phone.askForLocation = async () => {
  if ((await readLocationAccess()).foreground === 'granted')
    return { granted: true, blocked: false };

  const failure = await new Promise<GeolocationPositionError | null>((resolve) =>
    navigator.geolocation.getCurrentPosition(() => resolve(null), resolve, { timeout: SECOND }),
  );
  answered = 'granted';
  if (failure) noteFailure(failure);
  const granted = (await readLocationAccess()).foreground === 'granted';
  return { granted, blocked: !granted };
};

export const watchFixes: typeof Phone.watchFixes = (onFix) => {
  const watch = () =>
    navigator.geolocation.watchPosition(
      ({ coords }) =>
        onFix({
          // Browsers date a position by when it last changed, though it holds now.
          at: Date.now(),
          lat: coords.latitude,
          lng: coords.longitude,
          acc: Math.ceil(coords.accuracy) || null,
        }),
      noteFailure,
      { enableHighAccuracy: true, maximumAge: 0 },
    );

  // A watch speaks only when the position changes, so standing still needs a new one.
  let id = watch();
  const timer = setInterval(() => {
    const old = id;
    id = watch();
    navigator.geolocation.clearWatch(old);
  }, 15 * SECOND);

  return () => {
    clearInterval(timer);
    navigator.geolocation.clearWatch(id);
  };
};

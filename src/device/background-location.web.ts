import type * as Phone from './background-location';

// A browser gives no position while its tab is away, so tracking there runs on a watch.
export const hasBackgroundLocation = false;
export const defineLocationTask: typeof Phone.defineLocationTask = () => {};
export const startLocationTask: typeof Phone.startLocationTask = async () => {};
export const stopLocationTask: typeof Phone.stopLocationTask = async () => {};

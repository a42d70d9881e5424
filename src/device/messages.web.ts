import { settings } from '@/settings';
import type * as Phone from './messages';

export const appAddress: typeof Phone.appAddress = () => settings.appUrl ?? location.origin;

export const messageOutlet: typeof Phone.messageOutlet = 'copy';

export const passOn: typeof Phone.passOn = (message) => navigator.clipboard.writeText(message);

import { Share } from 'react-native';
import { settings } from '@/settings';

/** Where an invited person gets the app. */
export const appAddress = () => settings.appUrl;

/** A phone hands a message to its share sheet. A browser copies it. */
export const messageOutlet: 'share' | 'copy' = 'share';

export async function passOn(message: string) {
  await Share.share({ message });
}

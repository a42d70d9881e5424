import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the share sheet. In a browser it is downloaded. */
export async function shareFile(name: string, bytes: ArrayBuffer, mimeType: string) {
  const file = new File(Paths.cache, name.replace(/[^\w .-]+/g, '-'));
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

import { File, Paths } from 'expo-file-system';

// By name, since iOS moves the document directory when the app is updated.
const kept = (name: string) => new File(Paths.document, name);

/** Copies a file out of the cache, which the system may empty before the upload. */
export async function keepFile(name: string, uri: string) {
  await new File(uri).copy(kept(name));
}

export async function readKeptFile(name: string): Promise<ArrayBuffer | null> {
  const file = kept(name);
  return file.exists ? file.arrayBuffer() : null;
}

/** Where an image can be drawn from. */
export const keptFileUri = async (name: string) => kept(name).uri;

export async function deleteKeptFile(name: string) {
  const file = kept(name);
  if (file.exists) file.delete();
}

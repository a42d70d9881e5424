import { createStore } from 'zustand/vanilla';
import { readKeptFile } from '@/device/files';
import { checkSize } from '@domain/attachments';
import { Refusal } from '@domain/refusal';

/** The attachment that is going up now, and how much of it has gone. */
export const uploadStatus = createStore<{ id?: string; share: number }>(() => ({ share: 0 }));

export async function bytesToUpload(keptFile: string) {
  const bytes = await readKeptFile(keptFile);
  if (!bytes) throw new Refusal('file_lost');
  checkSize(bytes.byteLength);
  return bytes;
}

import { contentTypeOf } from '@domain/attachments';
import { Refusal, Unreachable } from '@domain/refusal';
import { supabase } from './client';
import { progressWatchers } from './upload-progress';

export const LINK_LIFE_S = 10 * 60;

const ALREADY_THERE = '409';
const REFUSALS: Record<string, string> = { 403: 'forbidden', 413: 'too_large', 415: 'invalid' };

const bucket = () => supabase().storage.from('files');

export async function uploadFile(
  path: string,
  bytes: ArrayBuffer,
  onProgress?: (share: number) => void,
) {
  if (onProgress) progressWatchers.set(bytes, onProgress);
  const { data, error } = await bucket().upload(path, bytes, { contentType: contentTypeOf(path) });
  if (data?.fullPath || error?.statusCode === ALREADY_THERE) return;

  // Storage also answers 403 to an expired token, which is no refusal of the file.
  const refusal = error && !/jwt|"exp"/i.test(error.message) && REFUSALS[error.statusCode ?? ''];
  throw refusal ? new Refusal(refusal) : new Unreachable(error?.message);
}

export async function removeFile(path: string) {
  const { error } = await bucket().remove([path]);
  if (error) throw new Unreachable(error.message);
}

/** With `saveAs`, the link downloads the file under that name. */
export async function signedLink(path: string, saveAs?: string) {
  const download = saveAs?.replace(/[^\w.]+/g, '-');
  const { data, error } = await bucket().createSignedUrl(path, LINK_LIFE_S, { download });
  if (error) throw new Unreachable(error.message);
  return data.signedUrl;
}

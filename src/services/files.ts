import { Refusal, Unreachable } from '@domain/refusal';
import { supabase } from './client';

export const LINK_LIFE_S = 10 * 60;

const ALREADY_THERE = '409';
const REFUSALS: Record<string, string> = { 403: 'forbidden', 413: 'too_large', 415: 'invalid' };

const bucket = () => supabase().storage.from('files');

export async function uploadFile(path: string, bytes: ArrayBuffer, contentType: string) {
  const { data, error } = await bucket().upload(path, bytes, { contentType });
  if (data?.fullPath || error?.statusCode === ALREADY_THERE) return;

  // Storage also answers 403 to an expired token, which is no refusal of the file.
  const refusal = error && !/jwt|"exp"/i.test(error.message) && REFUSALS[error.statusCode ?? ''];
  throw refusal ? new Refusal(refusal) : new Unreachable(error?.message);
}

export async function signedLink(path: string) {
  const { data, error } = await bucket().createSignedUrl(path, LINK_LIFE_S);
  if (error) throw new Unreachable(error.message);
  return data.signedUrl;
}

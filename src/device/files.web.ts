import { del, get, set } from 'idb-keyval';
import type * as Phone from './files';

export const keepFile: typeof Phone.keepFile = async (name, uri) =>
  set(name, await (await fetch(uri)).arrayBuffer());

export const readKeptFile: typeof Phone.readKeptFile = async (name) =>
  (await get<ArrayBuffer>(name)) ?? null;

const uris = new Map<string, string>();

export const keptFileUri: typeof Phone.keptFileUri = async (name) => {
  const uri = uris.get(name) ?? URL.createObjectURL(new Blob([(await readKeptFile(name)) ?? '']));
  uris.set(name, uri);
  return uri;
};

export const deleteKeptFile: typeof Phone.deleteKeptFile = (name) => {
  URL.revokeObjectURL(uris.get(name) ?? '');
  uris.delete(name);
  return del(name);
};

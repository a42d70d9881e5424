import { del, get, set } from 'idb-keyval';
import type * as Phone from './files';

export const keepFile: typeof Phone.keepFile = async (name, uri) =>
  set(name, await (await fetch(uri)).arrayBuffer());

export const readKeptFile: typeof Phone.readKeptFile = async (name) =>
  (await get<ArrayBuffer>(name)) ?? null;

export const deleteKeptFile: typeof Phone.deleteKeptFile = (name) => del(name);

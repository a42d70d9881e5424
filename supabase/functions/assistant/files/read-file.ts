import type { FileReading, Reader } from './reader.ts';
import { Unreadable } from './unreadable.ts';

/** The container of old Office files, in which newer ones are also put to lock them. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

async function readByKind(bytes: Uint8Array, reader: Reader) {
  if (bytes.length === 0) throw new Unreadable('empty');
  const start = String.fromCharCode(...bytes.subarray(0, 1024));
  if (start.startsWith('PK\x03\x04')) {
    return (await import('./workbook/reply.ts')).readWorkbook(bytes, reader);
  }
  if (start.includes('%PDF-')) return (await import('./pdf/reply.ts')).readPdf(bytes, reader);
  if (!COMPOUND_FILE.every((byte, at) => bytes[at] === byte)) throw new Unreadable('otherKind');
  const isLocked = new TextDecoder('utf-16le').decode(bytes).includes('EncryptedPackage');
  throw new Unreadable(isLocked ? 'locked' : 'olderOffice');
}

/** The reply to a PDF or a workbook. A file that cannot be read gets a reply that says why. */
export async function readFile(bytes: Uint8Array, reader: Reader): Promise<FileReading> {
  try {
    return await readByKind(bytes, reader);
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { reply: { text: error.words[reader.language] }, text: '' };
  }
}

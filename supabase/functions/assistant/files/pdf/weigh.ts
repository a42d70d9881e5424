import { Unzlib } from 'fflate';
import { LIMITS, MEGABYTE, Unreadable } from '../unreadable.ts';

/** Small, since a slice may unpack to a thousand times its size. */
const SLICE = 4096;
const NEVER_READ = /\/Subtype\s*\/Image|\/EmbeddedFile/;
const FONT = /\/Length1\b|\/Subtype\s*\/(Type1C|CIDFontType0C|OpenType)/;

/** A font is quick to read for its size, and a short letter may carry several whole ones. */
const FONT_WEIGHT = 1 / 4;

function unpackedSize(packed: Uint8Array, enough: number) {
  let size = 0;
  const stream = new Unzlib((chunk) => (size += chunk.length));
  try {
    for (let at = 0; at < packed.length && size <= enough; at += SLICE) {
      stream.push(packed.subarray(at, at + SLICE));
    }
  } catch {
    // It is not packed this way, or it is encrypted, so it counts as it is.
  }
  return Math.max(size, packed.length);
}

/** Refuses a PDF whose drawings and text unpack to too much, which PDF.js would not stop at. */
export function checkUnpackedSize(bytes: Uint8Array) {
  const text = new TextDecoder('latin1').decode(bytes);
  let room = LIMITS.unpackedMb * MEGABYTE;
  let end = 0;
  for (const { index, 0: keyword } of text.matchAll(/>>\s{0,9}stream\r?\n/g)) {
    if (index < end) continue;
    const before = text.slice(end, index);
    const dictionary = before.slice(before.lastIndexOf(' obj') + 1);
    const start = index + keyword.length;
    end = text.indexOf('endstream', start);
    if (end < 0) end = text.length;
    if (NEVER_READ.test(dictionary)) continue;

    const weight = FONT.test(dictionary) ? FONT_WEIGHT : 1;
    room -= Math.max(SLICE / 4, weight * unpackedSize(bytes.subarray(start, end), room / weight));
    if (room < 0) throw new Unreadable('pdfTooLarge');
  }
}

import { strFromU8, strToU8, unzipSync, ZipPassThrough, zipSync } from 'fflate';
import { LIMITS, MEGABYTE, Unreadable } from '../unreadable.ts';

const XML_PART = /\.(xml|rels)$/i;
const NO_CELLS =
  /(^|\/)(calcChain|theme\/|drawings\/|charts\/|pivot|externalLinks\/|customXml\/|revisions\/)/;
const SHEET_PART = /worksheets\/[^/]+\.xml$/i;
const FILLED_ROW = /<\/(?:\w+:)?(?:v|is)>.*?(?:<\/(?:\w+:)?row>|$)/gs;
const LINKS = /<((?:\w+:)?hyperlinks)>.*?(?:<\/\1>|$)/s;

/** What a part costs to open, however small, so that thousands of them count as too large. */
const LEAST_PART_BYTES = 4096;

/** So that titles, headers and totals do not count against the limit on rows. */
const HEADING_ROWS = 50;

/** Goes by the sizes that the archive lists. No part is unpacked beyond its listed size. */
function partsOf(bytes: Uint8Array) {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!XML_PART.test(name) || NO_CELLS.test(name)) return false;
      unpacked += Math.max(originalSize, LEAST_PART_BYTES);
      if (unpacked > LIMITS.unpackedMb * MEGABYTE) throw new Unreadable('workbookTooLarge');
      if (size > originalSize + LEAST_PART_BYTES) throw new Unreadable('damaged');
      return true;
    },
  });
}

/** Neither library verifies checksums, and a changed byte could pass for another digit. */
function listsChecksumOf(archive: Uint8Array, part: Uint8Array) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(part, true);
  const view = new DataView(archive.buffer, archive.byteOffset, archive.length);
  for (let at = archive.length - 4; at >= 0; at--) {
    if (view.getInt32(at, true) === (entry.crc | 0)) return true;
  }
  return false;
}

/**
 * The workbook without its pictures and charts, once it is known to be whole and within the
 * limits. The workbook library would unpack everything, at any size, before it read a row.
 */
export function cellsOnly(bytes: Uint8Array) {
  const parts = partsOf(bytes);
  if (!Object.values(parts).every((part) => listsChecksumOf(bytes, part))) {
    throw new Unreadable('damaged');
  }
  const sheets = Object.entries(parts).filter(([name]) => SHEET_PART.test(name));
  if (sheets.length === 0) throw new Unreadable('otherKind');

  let rows = 0;
  for (const [name, part] of sheets) {
    const xml = strFromU8(part);
    rows += xml.match(FILLED_ROW)?.length ?? 0;
    // The library makes a cell for every address in a link's range, which may be whole columns.
    if (LINKS.test(xml)) parts[name] = strToU8(xml.replace(LINKS, ''));
  }
  if (rows > LIMITS.rows + HEADING_ROWS) throw new Unreadable('tooManyRows');
  return zipSync(parts, { level: 0 });
}

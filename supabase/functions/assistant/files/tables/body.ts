import type { Figure } from '../figures.ts';
import { followsGap, hasFigure, ownCells, type SheetRow, wordsOf } from '../sheet.ts';
import { median } from '../lists.ts';
import { plainWords } from '../text.ts';

export interface Body {
  /** The rows that count. */
  rows: SheetRow[];
  /** The sheet's own totals, and the tax, discount and the like that it works out from them. */
  closing: SheetRow[];
}

const TOTAL = '(grand |sub ?)?(total|totals|jumlah|jml|ttl|sum)';
const PLAIN_TOTAL = new RegExp(
  `^${TOTAL}( (total|semua|seluruh|seluruhnya|keseluruhan|akhir|besar|harga|biaya|nilai|amount|cost|all|rp|idr|[ivx]+|\\w))*$`,
);
const NAMED_TOTAL = new RegExp(`^${TOTAL}\\b|\\b(sub)?total$`);
const WORKED_OUT =
  /^(ppn|pph|pajak|tax|vat|dpp|diskon|discount|potongan|dp|uang muka|ongkir|pembulatan|dibulatkan|sisa|saldo( akhir)?|balance|selisih|rata rata|average)[\d %]*$/;
const SIGN_OFF = /^(catatan|note|nb|terbilang|dibuat|disetujui|mengetahui|prepared|approved)\b/i;

/** "T O T A L :" is "total". */
const labelsOf = (row: SheetRow) =>
  wordsOf(row)
    .map((text) => plainWords(/^(\S )+\S$/.test(text) ? text.replaceAll(' ', '') : text))
    .filter((label) => label && label !== 'rp');

export const namesTotal = (row: SheetRow) => labelsOf(row).some((text) => NAMED_TOTAL.test(text));

/** The sums of the rows so far, and of those since the last total. */
class RunningSums {
  private all: Figure[] = [];
  private group: Figure[] = [];
  rows = 0;

  add({ cells }: SheetRow) {
    this.rows++;
    cells.forEach((cell, column) => {
      if (!cell?.figure || cell.mergedFrom) return;
      this.all[column] = (this.all[column] ?? 0n) + cell.figure;
      this.group[column] = (this.group[column] ?? 0n) + cell.figure;
    });
  }

  /** For each of the row's figures, whether it is one of the sums. */
  matches({ cells }: SheetRow) {
    return cells.flatMap((cell, column) =>
      cell?.figure && !cell.mergedFrom
        ? [cell.figure === this.all[column] || cell.figure === this.group[column]]
        : [],
    );
  }

  closeGroup() {
    this.group = [];
  }
}

/** A "Total Station" is a tool, so a row that only starts like a total must also look like one. */
function isTotal(row: SheetRow, sums: RunningSums, usual: { cells: number; words: number }) {
  if (row.cells.some((cell) => cell?.addsUp)) return true;
  if (!hasFigure(row)) return false;
  const labels = labelsOf(row);
  const cells = ownCells(row).filter(({ mergedFrom }) => !mergedFrom);
  const isSparse = cells.length < usual.cells && cells.every(({ kind }) => kind !== 'day');

  if (labels.some((label) => NAMED_TOTAL.test(label))) {
    if (sums.rows > 0 && sums.matches(row).at(-1)) return true;
    const isPlain = labels.some((label) => PLAIN_TOTAL.test(label));
    return labels.length === 1 ? isPlain || isSparse : isPlain && isSparse;
  }
  const lacksWords = labels.length < usual.words || usual.words === 0;
  return (
    isSparse &&
    lacksWords &&
    labels.length === 0 &&
    sums.rows > 1 &&
    !sums.matches(row).includes(false)
  );
}

/** Tells a table's rows from its totals, and drops the notes and signatures under it. */
export function bodyOf(all: SheetRow[]): Body {
  const counting = all.filter(hasFigure);
  const sample = (counting.length ? counting : all).slice(0, 200);
  const usual = {
    cells: median(sample.map((row) => ownCells(row).length)),
    words: median(sample.map((row) => wordsOf(row).length)),
  };
  const sums = new RunningSums();
  const body: Body = { rows: [], closing: [] };
  const isFull = (row: SheetRow) => ownCells(row).length >= Math.min(usual.cells, 3);
  const lastFull = (counting.length ? counting : all).findLast(
    (row) => isFull(row) && !namesTotal(row),
  );
  let isClosed = false;
  let isBelow = false;

  for (const [index, row] of all.entries()) {
    const isLeftOver = row.number > (lastFull?.number ?? Infinity);
    const isWorkedOut = () => labelsOf(row).some((label) => WORKED_OUT.test(label));
    isBelow ||= isLeftOver && (isClosed || followsGap(row, all[index - 1]));

    if (isTotal(row, sums, usual)) {
      isClosed = true;
      sums.closeGroup();
      body.closing.push(row);
    } else if (
      isClosed &&
      hasFigure(row) &&
      (isLeftOver || (isWorkedOut() && !isFull(row)) || (isWorkedOut() && usual.cells < 3))
    ) {
      body.closing.push(row);
    } else if (!(isLeftOver && isNote(row, { isBelow, isClosed, isFull: isFull(row) }))) {
      isClosed = false;
      sums.add(row);
      body.rows.push(row);
    }
  }
  return body;
}

function isNote(row: SheetRow, { isBelow, isClosed, isFull }: Record<string, boolean>) {
  if (hasFigure(row)) return false;
  return isClosed || (isBelow && !isFull) || wordsOf(row).some((text) => SIGN_OFF.test(text));
}

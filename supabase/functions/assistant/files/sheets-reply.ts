import type { Reply } from '../../_shared/domain/assistant/reply.ts';
import { productList } from './products/columns.ts';
import { draftProducts } from './products/draft.ts';
import type { Reader } from './reader.ts';
import type { FoundTable } from './tables/find.ts';
import { summarize } from './tables/summary.ts';
import { say } from './tables/words.ts';
import { distinct } from './lists.ts';
import { clipped, sentences } from './text.ts';

const MOST_TABLES = 12;
const ROWS_A_TABLE = 50;
const ROWS_A_REPLY = 120;

function titleOf({ sheet, titles }: FoundTable, all: FoundTable[]) {
  if (all.length === 1) return titles[0] ?? sheet.name;
  const sharesSheet = all.filter((other) => other.sheet === sheet).length > 1;
  return (sharesSheet && titles.at(-1)) || sheet.name;
}

/** Product lists become a draft for those who may add products. The rest are shown, with totals. */
export async function replyToTables(found: FoundTable[], reader: Reader): Promise<Reply> {
  const { language, permissions } = reader;
  const lists = permissions.includes('stockManage')
    ? found.flatMap((table) => productList(table) ?? [])
    : [];
  const products = lists.length ? await draftProducts(lists, reader) : undefined;

  const drafted = lists.filter(({ hasQuantities }) => !hasQuantities).map(({ table }) => table);
  const others = found.filter((table) => !drafted.includes(table));
  const shown = others.slice(0, MOST_TABLES);
  const mostRows = Math.min(ROWS_A_TABLE, Math.floor(ROWS_A_REPLY / shown.length));
  const summaries = shown.map((one) => {
    const { table, notes } = summarize(one, mostRows, language);
    const title = clipped(titleOf(one, found), 80);
    const lead = found.length > 1 && title ? `${title}: ` : '';
    return { table: title ? { title, ...table } : table, text: lead + sentences(notes, language) };
  });
  const notShown = distinct(others.slice(MOST_TABLES).map(({ sheet }) => sheet.name));

  const paragraphs = [
    products && sentences(products.notes, language),
    ...summaries.map(({ text }) => clipped(text, 7000 / (shown.length + 1))),
    notShown.length > 0 && say.notShown(others.length - MOST_TABLES, notShown)[language],
  ];
  const tables = [...(products?.tables ?? []), ...summaries.map(({ table }) => table)];
  return {
    text: paragraphs.filter(Boolean).join('\n'),
    ...(tables.length > 0 && { tables }),
    ...(products?.draft && { draft: products.draft }),
  };
}

import type { Cell, ColumnType, Row, Table } from '../../_shared/domain/assistant/table.ts';

export const MOST_ROWS = 50;

type Column<Item> = [
  label: string,
  type: ColumnType,
  cell: (item: Item) => Cell,
  /** The sum of the items, or a total that the database made of more. */
  total?: 'sum' | number,
];

export const sumOf = <Item>(items: Item[], value: (item: Item) => Cell) =>
  items.reduce((sum, item) => sum + Number(value(item)), 0);

/** A list of one table, or of none when there are no items. `count` is of all, if these are a page. */
export function tableOf<Item>(
  items: Item[],
  wanted: (Column<Item> | false | undefined)[],
  more: { row?: (item: Item) => Omit<Row, 'cells'>; count?: number; title?: string } = {},
): Table[] {
  if (items.length === 0) return [];
  const columns = wanted.filter((column) => !!column);
  const shown = items.slice(0, MOST_ROWS);
  const totals = columns.map(([, , cell, total]) =>
    total === 'sum' ? sumOf(items, cell) : (total ?? null),
  );
  return [
    {
      title: more.title,
      columns: columns.map(([label, type]) => ({ label, type })),
      rows: shown.map((item) => ({
        cells: columns.map(([, , cell]) => cell(item)),
        ...more.row?.(item),
      })),
      totals: items.length > 1 && totals.some((total) => total !== null) ? totals : undefined,
      rowsLeftOut: (more.count ?? items.length) - shown.length || undefined,
    },
  ];
}

/** A status as a table shows it. */
export const status = (en: string, id: string, tone?: Row['tone']) => ({ en, id, tone });

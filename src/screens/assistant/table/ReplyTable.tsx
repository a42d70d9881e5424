import { memo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, Card, Divider, Text, useIsDesk } from '@/components/kit';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { grouped } from '@domain/amounts';
import type { Table } from '@domain/assistant/table';
import { cellText } from './cells';
import { fitTable } from './fit';
import { ARROW_ROOM, HeadRow, TableRow } from './TableRow';

const FIRST_ROWS = 6;
const MORE_ROWS = 50;
/** The page's margins, and a card's padding and border. */
const INSETS = { page: theme.space(4), card: theme.space(4) + 2 };

/** Worked out and not measured, so that a table has its height before the chat scrolls to it. */
function useRoom(cardWidth: number) {
  const beside = useIsDesk() ? theme.widths.rail : 0;
  const page = Math.min(useWindowDimensions().width - beside, theme.widths.page);
  return Math.min(page - INSETS.page, cardWidth) - INSETS.card;
}

export function Grid({ table, cardWidth = Infinity }: { table: Table; cardWidth?: number }) {
  const t = useT();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { columns, rows, totals, rowsLeftOut = 0 } = table;
  const [most, setMost] = useState(rows.length > FIRST_ROWS + 1 ? FIRST_ROWS : rows.length);
  const hidden = rows.length - most;
  const shown = rows.slice(0, most);
  const total = totals && {
    cells: [totals[0] ?? t('assistant.table.total'), ...totals.slice(1)],
    unit: undefined,
  };

  const written = columns.map((column, index) => ({
    ...column,
    texts: [...shown, ...(total ? [total] : [])].map(({ cells, unit }) =>
      cellText(cells[index], column.type, format, unit),
    ),
  }));
  const room = useRoom(cardWidth) - (rows.some(({ link }) => link) ? ARROW_ROOM : 0);
  const layout = { columns, fit: fitTable(written, room, fontScale) };

  const grid = (
    <View role="table" aria-label={table.title}>
      <HeadRow {...layout} />
      {shown.map((row, index) => (
        <TableRow key={index} {...layout} row={row} />
      ))}
      {total && <TableRow {...layout} isTotal row={total} />}
    </View>
  );
  return (
    <View>
      {layout.fit.scrolls && (
        <Text kind="caption" style={{ paddingTop: theme.space(1) }}>
          {t('assistant.table.sideways', { number: columns.length })}
        </Text>
      )}
      {layout.fit.scrolls ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          {grid}
        </ScrollView>
      ) : (
        grid
      )}
      {(hidden > 0 || rowsLeftOut > 0) && <Divider />}
      {hidden > 0 && (
        <Button
          compact
          look="plain"
          icon="chevron-down"
          label={t('assistant.table.more', { number: Math.min(hidden, MORE_ROWS) })}
          onPress={() => setMost(most + MORE_ROWS)}
        />
      )}
      {hidden <= 0 && rowsLeftOut > 0 && (
        <Text kind="hint" center style={{ paddingVertical: theme.space(1.5) }}>
          {t('assistant.table.leftOut', {
            shown: grouped(rows.length),
            all: grouped(rows.length + rowsLeftOut),
          })}
        </Text>
      )}
    </View>
  );
}

/** Kept from drawing again with each new message, since a chat holds many. */
export const ReplyTable = memo(function ReplyTable({ table }: { table: Table }) {
  return (
    <Card gap={0} style={{ paddingVertical: theme.space(0.5) }}>
      {table.title ? (
        <Text kind="strong" role="heading" aria-level={3} style={{ paddingTop: theme.space(1.25) }}>
          {table.title}
        </Text>
      ) : null}
      <Grid table={table} />
    </Card>
  );
});

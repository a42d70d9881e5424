import { useLinkTo } from '@react-navigation/native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Badge, Icon, Text, Touch } from '@/components/kit';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import type { Row, Table } from '@domain/assistant/table';
import { cellText, isFigure } from './cells';
import { COLUMN_GAP, type Fit } from './fit';

/** What the arrow of a row that opens takes from the table's width. */
export const ARROW_ROOM = 16;

interface Props {
  columns: Table['columns'];
  fit: Fit;
}

export function HeadRow({ columns, fit }: Props) {
  return (
    <View role="row" style={[styles.cells, styles.head]}>
      {fit.shown.map(({ index, width }) => (
        <View key={index} role="columnheader" style={{ width }}>
          <Text kind="tag" color="hint" style={isFigure(columns[index]!.type) && styles.figure}>
            {columns[index]!.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TableRow({ columns, fit, row, isTotal }: Props & { row: Row; isTotal?: boolean }) {
  const format = useFormat();
  const linkTo = useLinkTo();
  const { link, tone } = row;
  const open = link ? () => linkTo(link) : undefined;
  const cells = columns.map((column, index) => ({
    ...column,
    isEmpty: (row.cells[index] ?? '') === '',
    text: cellText(row.cells[index], column.type, format, row.unit),
  }));
  const folded = fit.folded.map((index) => cells[index]!).filter(({ isEmpty }) => !isEmpty);

  function draw(index: number) {
    const { type, text, isEmpty } = cells[index]!;
    if (isEmpty && isTotal) return null;
    if (type === 'status' && !isEmpty) return <Badge label={text} tone={tone} />;
    return (
      <Text
        kind={index === 0 || isTotal ? 'label' : 'hint'}
        color="heading"
        style={isFigure(type) && styles.figure}
      >
        {text}
      </Text>
    );
  }

  const content = (
    <>
      <View style={styles.cells}>
        {fit.shown.map(({ index, width }) => (
          <View
            key={index}
            role="cell"
            style={[{ width }, cells[index]!.type === 'status' && styles.status]}
          >
            {index === 0 && open ? (
              <Touch role="link" onPress={open}>
                {draw(index)}
              </Touch>
            ) : (
              draw(index)
            )}
          </View>
        ))}
        {open && (
          <View style={styles.arrow}>
            <Icon name="chevron-forward" size={ARROW_ROOM} />
          </View>
        )}
      </View>
      {folded.length > 0 && (
        <View role="cell" style={styles.folded}>
          {folded.map(({ label, type, text }, index) =>
            type === 'status' ? (
              <Badge key={index} label={text} tone={tone} />
            ) : (
              <Text key={index} kind="caption">
                {label} <Text kind="tag">{text}</Text>
              </Text>
            ),
          )}
        </View>
      )}
    </>
  );

  // A phone's screen reader knows no tables, so it hears the row whole, with each column's name.
  const spoken = cells.flatMap(({ label, text, isEmpty }) => (isEmpty ? [] : `${label}: ${text}`));
  const line = {
    role: 'row',
    accessible: true,
    'aria-label': spoken.join(', '),
    style: [styles.row, isTotal && styles.total],
  } satisfies ViewProps;
  return open ? (
    <Touch {...line} tabIndex={-1} onPress={open}>
      {content}
    </Touch>
  ) : (
    <View {...line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  head: { alignItems: 'flex-end', paddingVertical: theme.space(1) },
  row: {
    minHeight: theme.target,
    justifyContent: 'center',
    gap: theme.space(0.5),
    paddingVertical: theme.space(1),
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  total: { borderTopColor: theme.colors.outline },
  figure: { textAlign: 'right' },
  status: { alignItems: 'flex-start' },
  arrow: { marginLeft: 4 - COLUMN_GAP },
  folded: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.space(1.5),
    rowGap: 2,
  },
});

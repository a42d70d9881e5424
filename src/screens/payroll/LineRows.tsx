import { StyleSheet } from 'react-native';
import { Avatar, Badge, Fill, Inline, Text, Touch } from '@/components/kit';
import { exactTime } from '@/components/pay/pay-text';
import type { PayrollLine } from '@/hooks/payroll';
import { type Translate, useT, type WordKey } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import { SECOND } from '@domain/time';
import { toneOf } from './Attention';

/** The narrowest window in which the table fits beside the side rail. */
export const TABLE_WINDOW = 1200;

interface Props {
  line: PayrollLine;
  isOpen: boolean;
  onPress: () => void;
}

const amountOrDash = (amount: number) => (amount === 0 ? '–' : rupiahText(amount));

const COLUMNS: {
  heading: WordKey;
  width: number;
  cell: (line: PayrollLine, t: Translate) => string | number;
}[] = [
  { heading: 'payroll.daysShort', width: 40, cell: ({ days }) => days },
  {
    heading: 'payroll.overtime',
    width: 110,
    cell: ({ overtimeSeconds }, t) => (overtimeSeconds ? exactTime(t, overtimeSeconds) : '–'),
  },
  { heading: 'payroll.base', width: 140, cell: ({ base }) => amountOrDash(base) },
  {
    heading: 'payroll.adjustments',
    width: 130,
    cell: ({ adjustments }) => amountOrDash(adjustments),
  },
  {
    heading: 'payroll.deduction.title',
    width: 130,
    cell: ({ deduction }) => amountOrDash(-deduction),
  },
];

function ConcernBadge({ line: { concerns } }: { line: PayrollLine }) {
  const t = useT();
  const [first, ...others] = concerns;
  if (!first) return null;
  const label = t(`payroll.concerns.${first}`);
  return (
    <Inline style={styles.badge}>
      <Badge
        tone={toneOf(first)}
        label={others.length > 0 ? `${label} +${others.length}` : label}
      />
    </Inline>
  );
}

function Net({ line, minWidth }: { line: PayrollLine; minWidth?: number }) {
  return (
    <Text
      kind="strong"
      color={line.net < 0 ? 'bad' : undefined}
      maxFontSizeMultiplier={1.2}
      style={[styles.cell, { minWidth }]}
    >
      {rupiahText(line.net)}
    </Text>
  );
}

export function LineRow({ line, isOpen, onPress }: Props) {
  const t = useT();
  const format = useFormat();
  const details = [
    t('payroll.days', { count: line.days }),
    line.overtimeSeconds >= 60 &&
      t('payroll.day.overtime', { time: format.duration(line.overtimeSeconds * SECOND) }),
    line.adjustments !== 0 && t('payroll.adjusted'),
    line.deduction > 0 && t('payroll.deducted'),
  ];
  return (
    <Touch onPress={onPress} style={styles.row}>
      <Avatar name={line.name} solid={isOpen} />
      <Fill>
        <Inline gap={1} style={styles.nameLine}>
          <Text kind="strong">{line.name}</Text>
          <Net line={line} />
        </Inline>
        <Text kind="hint">{details.filter(Boolean).join(' · ')}</Text>
        <ConcernBadge line={line} />
      </Fill>
    </Touch>
  );
}

const NET_WIDTH = 140;

export function TableHeadings() {
  const t = useT();
  return (
    <Inline aria-hidden style={styles.headings}>
      <Fill>
        <Text kind="tag" color="hint">
          {t('payroll.name')}
        </Text>
      </Fill>
      {[...COLUMNS, { heading: 'payroll.net' as const, width: NET_WIDTH }].map(
        ({ heading, width }) => (
          <Text key={heading} kind="tag" color="hint" style={[styles.cell, { width }]}>
            {t(heading)}
          </Text>
        ),
      )}
    </Inline>
  );
}

export function TableRow({ line, onPress }: Props) {
  const t = useT();
  const spoken = [
    line.name,
    ...line.concerns.map((concern) => t(`payroll.concerns.${concern}`)),
    ...COLUMNS.map(({ heading, cell }) => `${t(heading)} ${cell(line, t)}`),
    `${t('payroll.net')} ${rupiahText(line.net)}`,
  ];
  return (
    <Touch aria-label={spoken.join(', ')} onPress={onPress} style={styles.row}>
      <Fill>
        <Text kind="strong">{line.name}</Text>
        <ConcernBadge line={line} />
      </Fill>
      {COLUMNS.map(({ heading, width, cell }) => (
        <Text key={heading} kind="hint" color="body" style={[styles.cell, { minWidth: width }]}>
          {cell(line, t)}
        </Text>
      ))}
      <Net line={line} minWidth={NET_WIDTH} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: theme.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space(1.5),
    paddingVertical: 11,
  },
  nameLine: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between' },
  badge: { paddingTop: theme.space(0.5) },
  headings: { paddingHorizontal: theme.space(2) + 1, marginBottom: -theme.space(0.5) },
  cell: { textAlign: 'right', flexShrink: 0 },
});

import { StyleSheet, View } from 'react-native';
import { BigAmount, Card, Inline, Stack, Text, Touch } from '@/components/kit';
import { discStyle } from '@/components/kit/Icon';
import type { CashFilter, CashFlow } from '@/hooks/cash';
import { useT } from '@/locales';
import { type Format, useFormat } from '@/locales/format';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import { sliceFlow, type Span } from '@domain/cash-periods';
import type { Period } from '@domain/time';
import { periodName } from './PeriodPicker';

const SIDES = [
  { direction: 'in', figure: 'inflow', color: 'onPrimary' },
  { direction: 'out', figure: 'outflow', color: 'accent' },
] as const;

const CHART_HEIGHT = 104;
const SMALLEST_BAR = 3;
const MOST_FULL_LABELS = 7;

interface Props {
  flow: CashFlow;
  period: Period;
  onOpen: (filter: Partial<CashFilter>) => void;
}

function sliceLabel(format: Format, span: Span, { from, to }: Period, isCrowded: boolean) {
  if (span === 'month') return format.month(from).slice(0, isCrowded ? 1 : 3);
  if (span === 'day' && !isCrowded) return format.weekday(from);
  return [...new Set([from, to])].map(format.dayOfMonth).join('–');
}

function Chart({ flow, period, onOpen }: Props) {
  const t = useT();
  const format = useFormat();
  const { span, slices } = sliceFlow(period, flow.days);
  const most = Math.max(...slices.flatMap(({ inflow, outflow }) => [inflow, outflow]));
  if (slices.length < 2 || most === 0) return null;

  return (
    <Inline gap={0}>
      {slices.map((slice) => (
        <Touch
          key={slice.from}
          aria-label={t('cash.slice', {
            period: periodName(format, slice),
            inflow: rupiahText(slice.inflow),
            outflow: rupiahText(slice.outflow),
          })}
          onPress={() => onOpen({ from: slice.from, to: slice.to })}
          style={styles.slice}
        >
          <View style={styles.bars}>
            {SIDES.map(({ figure, color }) => {
              const height =
                slice[figure] && Math.max(SMALLEST_BAR, (slice[figure] / most) * CHART_HEIGHT);
              const backgroundColor = theme.colors[color];
              return <View key={figure} style={[styles.bar, { height, backgroundColor }]} />;
            })}
          </View>
          <Text kind="caption" color="border" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {sliceLabel(format, span, slice, slices.length > MOST_FULL_LABELS)}
          </Text>
        </Touch>
      ))}
    </Inline>
  );
}

export function FlowCard(props: Props) {
  const t = useT();
  const { summary } = props.flow;
  return (
    <Card feature gap={1.5} style={styles.card}>
      <Stack accessible gap={0}>
        <Text kind="hint" color="border">
          {t('cash.net')}
        </Text>
        <BigAmount amount={summary.net} color="onPrimary" />
      </Stack>
      <Chart {...props} />
      <Inline style={styles.legend}>
        {SIDES.map(({ direction, figure, color }) => (
          <Touch key={direction} onPress={() => props.onOpen({ direction })} style={styles.side}>
            <Inline gap={0.75}>
              <View style={discStyle(10, theme.colors[color])} />
              <Text kind="hint" color={color}>
                {t(`cash.directions.${direction}`)}
              </Text>
            </Inline>
            <Text kind="strong" color="onPrimary">
              {rupiahText(summary[figure])}
            </Text>
          </Touch>
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: theme.colors.primary, borderColor: theme.colors.primary },
  slice: { flex: 1, gap: theme.space(0.75) },
  bars: {
    height: CHART_HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.body,
  },
  bar: { width: '34%', maxWidth: 28, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  legend: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  side: { minHeight: theme.target, justifyContent: 'center' },
});

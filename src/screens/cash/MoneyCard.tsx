import { StyleSheet } from 'react-native';
import { AmountRow } from '@/components/AmountRow';
import { BigAmount, Fact, List, Row, Stack, Text, Touch } from '@/components/kit';
import { useMoneyOverview } from '@/hooks/cash';
import type { Outstanding } from '@/hooks/invoices';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { theme } from '@/theme';
import { rupiahText } from '@domain/amounts';
import { INVOICE_KINDS, type InvoiceKind } from '@domain/invoices';
import { monthOf } from '@domain/time';

function OwedRow({ kind, due, overdue, counts }: Outstanding & { kind: InvoiceKind }) {
  const t = useT();
  const open = useOpen();
  const count = counts.overdue + counts.partial + counts.unpaid;
  return (
    <AmountRow
      title={t(`invoices.${kind}.outstanding`)}
      amount={rupiahText(due)}
      detail={[count > 0 ? t(`invoices.${kind}.open`, { count }) : t('cash.home.nothingOwed')]}
      onPress={() => open(`${kind}s`)}
    >
      {overdue > 0 && (
        <Text kind="label" color="bad">
          {t('cash.home.overdue', { number: counts.overdue, amount: rupiahText(overdue) })}
        </Text>
      )}
    </AmountRow>
  );
}

/** The owner's figures on Home. A company with none yet is shown its first steps instead. */
export function MoneyCard() {
  const t = useT();
  const open = useOpen();
  const { data } = useMoneyOverview();
  if (!data || !(data.month.hasHistory || data.invoice.due || data.bill.due || data.lowStock))
    return null;

  const { month, lowStock } = data;
  const openFlow = () => open('cashFlow', monthOf(data.today));
  return (
    <List title={t('cash.home.title')} link={{ label: t('cash.title'), onPress: openFlow }}>
      <Touch onPress={openFlow} style={styles.month}>
        <Stack gap={0}>
          <Text kind="hint">{t('cash.net')}</Text>
          <BigAmount amount={month.net} />
        </Stack>
        <Fact label={t('cash.directions.in')} value={rupiahText(month.inflow)} />
        <Fact label={t('cash.directions.out')} value={rupiahText(month.outflow)} />
        <Fact
          label={t('cash.home.balance')}
          value={rupiahText(month.closing)}
          color={month.closing < 0 ? 'bad' : undefined}
        />
      </Touch>
      {INVOICE_KINDS.map((kind) => (
        <OwedRow key={kind} kind={kind} {...data[kind]} />
      ))}
      {lowStock !== null && lowStock > 0 && (
        <Row
          icon="cube-outline"
          title={t('cash.home.lowStock', { count: lowStock })}
          onPress={() => open('stock', { only: 'low' })}
        />
      )}
    </List>
  );
}

const styles = StyleSheet.create({
  month: { gap: theme.space(0.5), paddingTop: theme.space(1), paddingBottom: theme.space(1.5) },
});

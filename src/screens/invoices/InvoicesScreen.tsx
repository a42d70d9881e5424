import { Card, Fact } from '@/components/kit';
import { StatusList, useStatusFilter } from '@/components/StatusList';
import { type Outstanding, useInvoices } from '@/hooks/invoices';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { INVOICE_STATUSES, type InvoiceKind, type InvoiceStatus } from '@domain/invoices';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceDetail } from './InvoiceScreen';

function TotalsCard({ kind, due, overdue }: Outstanding & { kind: InvoiceKind }) {
  const t = useT();
  return (
    <Card gap={0.5}>
      <Fact total label={t(`invoices.${kind}.outstanding`)} value={rupiahText(due)} />
      {overdue > 0 && (
        <Fact label={t('invoices.status.overdue')} value={rupiahText(overdue)} color="bad" />
      )}
    </Card>
  );
}

function InvoiceList({ kind }: { kind: InvoiceKind }) {
  const t = useT();
  const open = useOpen();
  const filter = useStatusFilter<InvoiceStatus>();
  const { firstPage, ...list } = useInvoices(kind, filter.search, filter.status);
  const counts: Partial<Record<InvoiceStatus, number>> = firstPage?.totals.counts ?? {};

  return (
    <StatusList
      {...list}
      title={t(`invoices.${kind}.title`)}
      filter={filter}
      searchLabel={t(`invoices.${kind}.search`)}
      statuses={INVOICE_STATUSES.map((status) => ({
        value: status,
        label: `${t(`invoices.status.${status}`)} ${counts[status] || ''}`.trim(),
      }))}
      totals={firstPage && <TotalsCard kind={kind} {...firstPage.totals} />}
      row={(invoice, onPress) => <InvoiceRow invoice={invoice} onPress={onPress} />}
      beside={(invoiceId) => <InvoiceDetail key={invoiceId} kind={kind} invoiceId={invoiceId} />}
      onOpen={(invoiceId) => open(kind, { invoiceId })}
      empty={{
        icon: kind === 'bill' ? 'file-tray-full-outline' : 'document-text-outline',
        title: t(`invoices.${kind}.empty`),
        text: t(`invoices.${kind}.emptyHelp`),
      }}
      add={{
        label: t(`invoices.${kind}.add`),
        onPress: () => open(kind === 'bill' ? 'newBill' : 'newInvoice'),
      }}
    />
  );
}

export const InvoicesScreen = () => <InvoiceList kind="invoice" />;
export const BillsScreen = () => <InvoiceList kind="bill" />;

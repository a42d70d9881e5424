import { useState } from 'react';
import {
  Button,
  Card,
  Chip,
  Chips,
  Fact,
  ListScreen,
  Panes,
  SearchField,
  useIsDesk,
} from '@/components/kit';
import { type Outstanding, useInvoices } from '@/hooks/invoices';
import { useOpen } from '@/hooks/navigation';
import { useSettled } from '@/hooks/pages';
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
  const isDesk = useIsDesk();
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<InvoiceStatus>();
  const [chosenId, choose] = useState<string>();
  const search = useSettled(typed);
  const { firstPage, ...list } = useInvoices(kind, search, status);

  const besideId = isDesk ? (chosenId ?? list.items[0]?.id) : undefined;
  // It stays there when a payment moves it down the list.
  if (besideId && !chosenId) choose(besideId);

  const counts: Partial<Record<InvoiceStatus, number>> = firstPage?.totals.counts ?? {};
  const isNarrowed = Boolean(typed || search || status) || list.query.isPlaceholderData;
  const isNew = firstPage?.items.length === 0 && !isNarrowed;
  const add = {
    icon: 'add',
    look: besideId ? 'outline' : 'primary',
    label: t(`invoices.${kind}.add`),
    onPress: () => open(kind === 'bill' ? 'newBill' : 'newInvoice'),
  } as const;

  return (
    <Panes beside={besideId && <InvoiceDetail key={besideId} kind={kind} invoiceId={besideId} />}>
      <ListScreen
        {...list}
        title={t(`invoices.${kind}.title`)}
        toolbar={
          !isNew && (
            <>
              <SearchField label={t(`invoices.${kind}.search`)} value={typed} onChange={setTyped} />
              <Chips>
                <Chip
                  label={t('common.all')}
                  chosen={!status}
                  onPress={() => setStatus(undefined)}
                />
                {INVOICE_STATUSES.map((each) => (
                  <Chip
                    key={each}
                    label={`${t(`invoices.status.${each}`)} ${counts[each] || ''}`.trim()}
                    chosen={status === each}
                    onPress={() => setStatus(each)}
                  />
                ))}
              </Chips>
            </>
          )
        }
        header={
          firstPage && !isNew && !isNarrowed && <TotalsCard kind={kind} {...firstPage.totals} />
        }
        row={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            onPress={() => (isDesk ? choose(invoice.id) : open(kind, { invoiceId: invoice.id }))}
          />
        )}
        empty={
          isNew
            ? {
                icon: kind === 'bill' ? 'file-tray-full-outline' : 'document-text-outline',
                title: t(`invoices.${kind}.empty`),
                text: t(`invoices.${kind}.emptyHelp`),
                action: add,
              }
            : { icon: 'search-outline', title: t('common.noMatch'), text: t('common.noMatchHelp') }
        }
        footer={!isNew && <Button {...add} />}
      />
    </Panes>
  );
}

export const InvoicesScreen = () => <InvoiceList kind="invoice" />;
export const BillsScreen = () => <InvoiceList kind="bill" />;

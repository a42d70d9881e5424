import { useState } from 'react';
import { Button, IconButton, Loaded, Screen, useIsDesk } from '@/components/kit';
import { ReasonSheet } from '@/components/ReasonSheet';
import { type Invoice, useInvoice, useVoidInvoice } from '@/hooks/invoices';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { type InvoiceKind, remainingOn } from '@domain/invoices';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceFiles, InvoiceLines, InvoiceLinks, InvoiceSummaryCard } from './InvoiceCards';
import { Payments } from './Payments';
import { PaymentSheet } from './PaymentSheet';
import { VoidNotice } from './VoidNotice';

function VoidButton({ invoice: { id, kind, purchaseId } }: { invoice: Invoice }) {
  const t = useT();
  const voidInvoice = useVoidInvoice(id);
  const [isAsking, setAsking] = useState(false);
  const label = t(`invoices.${kind}.void`);
  return (
    <>
      <Button compact look="danger" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ReasonSheet
          title={label}
          text={t(purchaseId ? 'invoices.voidKeepsStock' : `invoices.${kind}.voidHelp`)}
          label={t('invoices.confirmVoid')}
          onConfirm={voidInvoice}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface Props {
  invoiceId: string;
}

export function InvoiceDetail({ kind, invoiceId }: Props & { kind: InvoiceKind }) {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const query = useInvoice(invoiceId);
  const [isPaying, setPaying] = useState(false);
  const { data } = query;
  const isUntouched = data?.paid === 0 && !data.voided;
  const hasActions = data && (data.kind === 'invoice' || remainingOn(data) > 0);
  const actions = hasActions && <InvoiceActions invoice={data} onPay={() => setPaying(true)} />;

  return (
    <Screen
      title={t(`invoices.${data?.kind ?? kind}.one`)}
      subtitle={data?.number ?? undefined}
      query={query}
      actions={
        isUntouched && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => open(data.kind === 'bill' ? 'editBill' : 'editInvoice', { invoiceId })}
          />
        )
      }
      footer={!isDesk && actions}
    >
      <Loaded query={query}>
        {(invoice) => (
          <>
            <VoidNotice {...invoice} />
            <InvoiceSummaryCard invoice={invoice} />
            {isDesk && actions}
            <Payments payments={invoice.payments} />
            <InvoiceLines invoice={invoice} />
            <InvoiceLinks invoice={invoice} />
            <InvoiceFiles invoice={invoice} />
            {isUntouched && <VoidButton invoice={invoice} />}
            {isPaying && <PaymentSheet invoice={invoice} onClose={() => setPaying(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export const InvoiceScreen = ({ invoiceId }: Props) => (
  <InvoiceDetail kind="invoice" invoiceId={invoiceId} />
);

export const BillScreen = ({ invoiceId }: Props) => (
  <InvoiceDetail kind="bill" invoiceId={invoiceId} />
);

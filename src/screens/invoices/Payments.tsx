import { useState } from 'react';
import { AmountRow } from '@/components/AmountRow';
import { Button, Fact, List, Sheet, Stack, Text } from '@/components/kit';
import { ReasonSheet } from '@/components/ReasonSheet';
import { type Payment, useVoidPayment } from '@/hooks/invoices';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { InvoiceBadge } from './InvoiceBadge';
import { VoidNotice } from './VoidNotice';

function PaymentDetail({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const voidPayment = useVoidPayment(payment.id);
  const [isVoiding, setVoiding] = useState(false);
  const amount = rupiahText(payment.amount);
  const voidLabel = t('invoices.payment.void');

  if (isVoiding) {
    return (
      <ReasonSheet
        title={voidLabel}
        text={t('invoices.payment.voidHelp', { amount })}
        label={t('invoices.confirmVoid')}
        onConfirm={voidPayment}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('invoices.payment.one')} onClose={onClose}>
      <VoidNotice {...payment} />
      <Stack gap={1}>
        <Fact total label={t('cash.amount')} value={amount} />
        <Fact label={t('invoices.payment.date')} value={format.date(payment.date)} />
        <Fact
          label={t('invoices.payment.method')}
          value={t(`invoices.methods.${payment.method}`)}
        />
        <Fact label={t('cash.recordedBy')} value={payment.recorded.by} />
        {payment.note && <Text kind="hint">{payment.note}</Text>}
      </Stack>
      {!payment.voided && (
        <Button compact look="danger" label={voidLabel} onPress={() => setVoiding(true)} />
      )}
    </Sheet>
  );
}

export function Payments({ payments }: { payments: Payment[] }) {
  const t = useT();
  const format = useFormat();
  const [opened, setOpened] = useState<Payment>();
  if (payments.length === 0) return null;

  return (
    <>
      <List title={t('invoices.payment.title')}>
        {payments.map((payment) => (
          <AmountRow
            key={payment.id}
            title={format.date(payment.date)}
            amount={rupiahText(payment.amount)}
            isVoid={Boolean(payment.voided)}
            detail={[t(`invoices.methods.${payment.method}`), payment.voidReason ?? payment.note]}
            badge={payment.voided && <InvoiceBadge status="void" />}
            onPress={() => setOpened(payment)}
          />
        ))}
      </List>
      {opened && <PaymentDetail payment={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

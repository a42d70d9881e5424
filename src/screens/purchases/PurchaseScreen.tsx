import {
  BigAmount,
  Button,
  Card,
  Divider,
  Fact,
  IconButton,
  List,
  Row,
  Stack,
  Text,
} from '@/components/kit';
import { RecordScreen } from '@/components/RecordScreen';
import { Requester, StepList } from '@/components/RequestParts';
import { StandingReason } from '@/components/StandingReason';
import { useMay } from '@/context/MemberProvider';
import { sharePdf } from '@/device/pdf';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { type Purchase, usePurchase } from '@/hooks/purchases';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { InvoiceBadge } from '@/screens/invoices/InvoiceBadge';
import { rupiahText } from '@domain/amounts';
import { isOpen } from '@domain/purchases';
import { OrderedLines } from './OrderedLines';
import { orderPage } from './order-page';
import { NextStep, WayBack } from './PurchaseActions';
import { PurchaseBadge } from './PurchaseBadge';

function Summary({ purchase }: { purchase: Purchase }) {
  const t = useT();
  const format = useFormat();
  const { supplier, status, total, receivedTotal, date, note, warehouse } = purchase;
  return (
    <Card feature gap={1.5}>
      <Requester name={supplier} badge={<PurchaseBadge status={status} />} />
      <Stack gap={0.5}>
        <BigAmount amount={receivedTotal ?? total} />
        <Text kind="hint">{format.fullDay(date)}</Text>
      </Stack>
      {note !== '' && <Text>{note}</Text>}
      {warehouse && (
        <>
          <Divider />
          <Fact label={t('stock.warehouse')} value={warehouse} />
          {receivedTotal !== total && (
            <Fact label={t('purchases.asOrdered')} value={rupiahText(total)} />
          )}
        </>
      )}
    </Card>
  );
}

function Papers({ purchase }: { purchase: Purchase }) {
  const t = useT();
  const open = useOpen();
  const format = useFormat();
  const { bill, status, number } = purchase;
  if (status !== 'ordered' && status !== 'received') return null;
  return (
    <>
      {bill && (
        <List>
          <Row
            icon="file-tray-full-outline"
            title={t('purchases.bill')}
            detail={[bill.number, t('purchases.due', { date: format.date(bill.dueDate) })]}
            badge={<InvoiceBadge status={bill.status} />}
            onPress={() => open('bill', { invoiceId: bill.id })}
          />
        </List>
      )}
      <Button
        compact
        look="outline"
        icon="share-outline"
        label={t('purchases.share')}
        onPress={() => sharePdf(number, orderPage(purchase, t, format))}
      />
    </>
  );
}

export function PurchaseScreen({
  purchaseId,
  isBeside,
}: {
  purchaseId: string;
  isBeside?: boolean;
}) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const mayBuy = useMay('purchases');
  const query = usePurchase(purchaseId);

  return (
    <RecordScreen
      title={query.data?.number ?? t('purchases.one')}
      query={query}
      isBeside={isBeside}
      actions={
        mayBuy &&
        query.data &&
        isOpen(query.data.status) && (
          <IconButton
            icon="create-outline"
            label={t('purchases.edit')}
            onPress={() => open('editPurchase', { purchaseId })}
          />
        )
      }
      parts={(purchase) => ({
        summary: (
          <>
            <Summary purchase={purchase} />
            <StandingReason steps={purchase.steps} />
          </>
        ),
        next: mayBuy && <NextStep purchase={purchase} />,
        evidence: <OrderedLines purchase={purchase} />,
        rest: (
          <>
            <Papers purchase={purchase} />
            <StepList steps={purchase.steps} />
            {mayBuy && <WayBack purchase={purchase} onDeleted={isBeside ? undefined : goBack} />}
          </>
        ),
      })}
    />
  );
}

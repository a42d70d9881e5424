import { Gallery, PickButtons } from '@/components/attachments';
import {
  Bar,
  BigAmount,
  Card,
  Divider,
  Fact,
  Fill,
  Inline,
  List,
  Row,
  Stack,
  Text,
} from '@/components/kit';
import { useMay, useMember } from '@/context/MemberProvider';
import { useAttach, useFilesOf } from '@/hooks/attachments';
import type { Invoice } from '@/hooks/invoices';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { grouped, rupiahText } from '@domain/amounts';
import { remainingOn } from '@domain/invoices';
import { useLinkTo } from '@react-navigation/native';
import { useDueText } from './due-text';
import { InvoiceBadge } from './InvoiceBadge';

interface Props {
  invoice: Invoice;
}

export function InvoiceSummaryCard({ invoice }: Props) {
  const t = useT();
  const format = useFormat();
  const dueText = useDueText(invoice);
  const { total, paid, status, project, note } = invoice;
  const remaining = remainingOn(invoice);

  return (
    <Card feature gap={1.5}>
      <Text kind="heading">{invoice.party}</Text>
      <Stack gap={0}>
        <Inline>
          <Fill>
            <Text kind="hint">{t(remaining > 0 ? 'invoices.remaining' : 'invoices.total')}</Text>
          </Fill>
          <InvoiceBadge status={status} />
        </Inline>
        <BigAmount amount={remaining || total} color={status === 'void' ? 'hint' : undefined} />
        {remaining > 0 && (
          <Text kind="label" color={status === 'overdue' ? 'bad' : 'hint'}>
            {dueText}
          </Text>
        )}
      </Stack>
      {paid > 0 && remaining > 0 && (
        <Stack gap={1}>
          <Bar share={paid / total} />
          <Fact label={t('invoices.total')} value={rupiahText(total)} />
          <Fact label={t('invoices.paidSoFar')} value={rupiahText(paid)} />
        </Stack>
      )}
      <Divider />
      <Stack gap={1}>
        <Fact label={t('invoices.date')} value={format.date(invoice.date)} />
        <Fact label={t('invoices.dueDate')} value={format.date(invoice.dueDate)} />
        {project && <Fact label={t('cash.project')} value={project.name} />}
        {invoice.kind === 'bill' && (
          <Fact label={t('cash.category')} value={t(`cash.categories.${invoice.category}`)} />
        )}
        {note && <Text kind="hint">{note}</Text>}
      </Stack>
    </Card>
  );
}

export function InvoiceLines({ invoice: { lines, paymentNote } }: Props) {
  const t = useT();
  if (lines.length === 0) return null;
  return (
    <Card gap={1.5}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t('invoices.items')}
      </Text>
      {lines.map(({ description, qty, unitPrice, amount }, index) => (
        <Stack key={index} gap={0}>
          <Fact label={description} value={rupiahText(amount)} />
          {qty !== '1' && <Text kind="hint">{`${grouped(qty)} × ${rupiahText(unitPrice)}`}</Text>}
        </Stack>
      ))}
      {paymentNote && (
        <>
          <Divider />
          <Text kind="hint">{paymentNote}</Text>
        </>
      )}
    </Card>
  );
}

export function InvoiceLinks({ invoice: { purchaseId } }: Props) {
  const t = useT();
  const linkTo = useLinkTo();
  if (!purchaseId) return null;
  return (
    <List>
      <Row
        icon="cart-outline"
        title={t('invoices.openPurchase')}
        onPress={() => linkTo(`/purchases/${purchaseId}`)}
      />
    </List>
  );
}

export function InvoiceFiles({ invoice: { id, files } }: Props) {
  const t = useT();
  const me = useMember();
  const mayRemoveAny = useMay('projectsManage');
  const attach = useAttach();
  return (
    <Card gap={1.5}>
      <Text kind="strong" role="heading" aria-level={2}>
        {t('attachments.title')}
      </Text>
      <Gallery
        files={useFilesOf(id, files)}
        mayRemove={({ by }) => mayRemoveAny || by.id === me.id}
      />
      <PickButtons
        sources={['camera', 'gallery', 'document']}
        onPick={async (picking) =>
          attach({ parent: { type: 'invoice', id }, files: await picking })
        }
      />
    </Card>
  );
}

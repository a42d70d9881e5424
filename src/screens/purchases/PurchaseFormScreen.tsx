import { useWatch } from 'react-hook-form';
import { DraftableFormScreen, useDraftableForm } from '@/components/DraftableForm';
import {
  Card,
  Columns,
  DateField,
  Notice,
  Prefilled,
  TextField,
  toast,
  useIsDesk,
} from '@/components/kit';
import { StandingReason } from '@/components/StandingReason';
import { useMay } from '@/context/MemberProvider';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { type Purchase, usePurchase, usePurchaseChoices, useSavePurchase } from '@/hooks/purchases';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { grouped, rupiahText } from '@domain/amounts';
import { purchaseForm, type PurchaseInput, typedTotal } from '@domain/purchases';
import { LinesCard } from './LinesCard';
import { savedWords } from './saved-words';
import { SupplierField } from './SupplierField';

const asTyped = (lines: Purchase['lines']) =>
  lines.map(({ product, qty, unitCost }) => ({
    product,
    qty: grouped(qty),
    unitCost: grouped(unitCost),
  }));

function PurchaseForm({ edited, start }: { edited?: Purchase; start?: Partial<PurchaseInput> }) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const today = useToday();
  const isDesk = useIsDesk();
  const isAdmin = useMay('admin');
  const save = useSavePurchase(edited?.id);
  const { threshold = Infinity, suppliers = [] } = usePurchaseChoices() ?? {};
  const isPlaced = edited?.status === 'ordered' || edited?.status === 'submitted';

  const form = useDraftableForm(
    purchaseForm(today),
    { supplier: '', date: today, note: '', lines: [], ...start },
    async (values, isDraft) => {
      const { id, status } = await save({ ...values, isDraft });
      toast(t(status === edited?.status ? 'common.saved' : savedWords(status)));
      goBack();
      if (!edited) open('purchase', { purchaseId: id });
    },
  );
  const total = typedTotal(useWatch({ control: form.control, name: 'lines' }));
  const needsAdmin = !isAdmin && total > threshold;

  const note = (
    <Card>
      <TextField
        form={form}
        name="note"
        kind="note"
        label={t('purchases.note')}
        hint={t('purchases.noteHelp')}
      />
    </Card>
  );

  return (
    <DraftableFormScreen
      form={form}
      title={t(edited ? 'purchases.edit' : 'purchases.add')}
      subtitle={edited?.number}
      submitLabel={t(
        isPlaced ? 'common.save' : needsAdmin ? 'purchases.submit' : 'purchases.order',
      )}
      onDraft={!edited || edited.status === 'draft' ? form.saveDraft : undefined}
    >
      <StandingReason steps={edited?.steps} />
      {edited?.status === 'ordered' && needsAdmin && (
        <Notice tone="warning" text={t('purchases.judgedAgain')} />
      )}
      <Columns
        side={
          <>
            <LinesCard
              form={form}
              total={total}
              hint={
                needsAdmin
                  ? t('approvals.needsAdmin', { threshold: rupiahText(threshold) })
                  : undefined
              }
            />
            {!isDesk && note}
          </>
        }
      >
        <Card>
          <SupplierField form={form} known={suppliers} />
          <DateField form={form} name="date" label={t('purchases.date')} />
        </Card>
        {isDesk && note}
      </Columns>
    </DraftableFormScreen>
  );
}

export const NewPurchaseScreen = () => <PurchaseForm />;

export function EditPurchaseScreen({ purchaseId }: { purchaseId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('purchases.edit')} query={usePurchase(purchaseId)}>
      {(edited) => {
        const { supplier, date, note, lines } = edited;
        return (
          <PurchaseForm edited={edited} start={{ supplier, date, note, lines: asTyped(lines) }} />
        );
      }}
    </Prefilled>
  );
}

/** A new purchase that starts from an earlier one's supplier and lines. */
export function RepeatPurchaseScreen({ purchaseId }: { purchaseId: string }) {
  const t = useT();
  return (
    <Prefilled title={t('purchases.add')} query={usePurchase(purchaseId)}>
      {({ supplier, lines }) => (
        <PurchaseForm
          start={{ supplier, lines: asTyped(lines.filter(({ archived }) => !archived)) }}
        />
      )}
    </Prefilled>
  );
}

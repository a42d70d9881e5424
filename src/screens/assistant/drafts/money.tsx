import { useMember } from '@/context/MemberProvider';
import { useRequestAdvance } from '@/hooks/advances';
import { useSaveExpense } from '@/hooks/expenses';
import { useSaveInvoice } from '@/hooks/invoices';
import { useToday } from '@/hooks/time';
import { useLanguage, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { advanceForm, advancePath } from '@domain/advances';
import { grouped, rupiahText } from '@domain/amounts';
import { EXPENSE_NAMES } from '@domain/expense-categories';
import { expenseForm } from '@domain/expenses';
import { billForm, blankInvoice } from '@domain/invoices';
import { DraftCard, type DraftProps } from './DraftCard';

export function AdvanceDraft(props: DraftProps<'advance'>) {
  const t = useT();
  const { id, amount, note } = props.draft;
  const request = useRequestAdvance();
  const typed = { memberId: useMember().id, amount: grouped(amount), note };
  return (
    <DraftCard
      {...props}
      icon="cash-outline"
      facts={[
        [t('assistant.draft.amount'), rupiahText(amount)],
        [t('assistant.draft.note'), note],
      ]}
      path={advancePath(id)}
      save={() => request({ ...advanceForm.parse(typed), id })}
    />
  );
}

export function ExpenseDraft(props: DraftProps<'expense'>) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const { id, amount, category, project, date, note } = props.draft;
  const queue = useSaveExpense();
  const typed = {
    amount: grouped(amount),
    category,
    projectId: project?.id ?? '',
    date,
    note,
    files: [],
  };

  async function save() {
    await queue({
      ...expenseForm(today).parse(typed),
      id,
      requestId: id,
      project,
      status: 'submitted',
    });
    return 'queued';
  }

  return (
    <DraftCard
      {...props}
      icon="receipt-outline"
      facts={[
        [t('assistant.draft.amount'), rupiahText(amount)],
        [t('assistant.draft.category'), EXPENSE_NAMES[category][language]],
        [t('projects.one'), project?.name],
        [t('assistant.draft.date'), format.fullDay(date)],
        [t('assistant.draft.note'), note],
      ]}
      path={`/expenses/${id}`}
      save={save}
    />
  );
}

export function BillDraft(props: DraftProps<'bill'>) {
  const t = useT();
  const format = useFormat();
  const { id, party, number, total, date, dueDate, project } = props.draft;
  const save = useSaveInvoice(id);
  const typed = {
    ...blankInvoice('bill', date),
    party,
    number,
    dueDate,
    total: grouped(total),
    projectId: project?.id ?? '',
  };
  return (
    <DraftCard
      {...props}
      icon="document-text-outline"
      facts={[
        [t('assistant.draft.supplier'), party],
        [t('assistant.draft.number'), number],
        [t('assistant.draft.amount'), rupiahText(total)],
        [t('assistant.draft.date'), format.date(date)],
        [t('assistant.draft.payBy'), format.date(dueDate)],
        [t('projects.one'), project?.name],
      ]}
      path={`/bills/${id}`}
      save={() => save(billForm.parse(typed))}
    />
  );
}

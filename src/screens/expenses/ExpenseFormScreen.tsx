import { type ReactNode, useState } from 'react';
import { AttachmentsField, Gallery } from '@/components/attachments';
import { DraftableFormScreen, useDraftableForm } from '@/components/DraftableForm';
import {
  Card,
  Columns,
  DateField,
  Empty,
  Loaded,
  Screen,
  SelectField,
  TextField,
  toast,
} from '@/components/kit';
import { StandingReason } from '@/components/StandingReason';
import { newId } from '@/device/ids';
import { useActiveShift } from '@/hooks/clock';
import {
  type ShownExpense,
  useExpense,
  useExpenseChoices,
  useMayChangeExpense,
  useReceipts,
  useSaveExpense,
} from '@/hooks/expenses';
import { useGoBack } from '@/hooks/navigation';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { grouped } from '@domain/amounts';
import { expenseForm, type ExpenseInput } from '@domain/expenses';
import { AmountField, CategoryField } from './ExpenseFields';

interface Props {
  id: string;
  title: string;
  start: Omit<ExpenseInput, 'files'>;
  /** It is offered though it may have ended since. */
  knownProject?: ShownExpense['project'];
  notice?: ReactNode;
  earlier?: { count: number; files: ReactNode };
}

function ExpenseForm({ id, title, start, knownProject, notice, earlier }: Props) {
  const t = useT();
  const goBack = useGoBack();
  const save = useSaveExpense();
  const { projects, threshold } = useExpenseChoices(knownProject);

  const form = useDraftableForm(
    expenseForm(useToday()),
    { ...start, files: [] },
    async ({ projectId, ...values }, isDraft) => {
      const status = isDraft ? 'draft' : 'submitted';
      const project = projects.find((each) => each.id === projectId) ?? null;
      await save({ ...values, id, project, status, earlierFiles: earlier?.count });
      toast(t(`expenses.saved.${status}`));
      goBack();
    },
  );

  return (
    <DraftableFormScreen
      form={form}
      title={title}
      submitLabel={t('expenses.submit')}
      onDraft={form.saveDraft}
    >
      {notice}
      <Columns
        side={
          <Card>
            <TextField form={form} name="note" kind="note" label={t('expenses.note')} />
            <SelectField
              form={form}
              name="projectId"
              label={t('expenses.project')}
              choices={[
                { value: '', label: t('clock.noProject') },
                ...projects.map((project) => ({ value: project.id, label: project.name })),
              ]}
            />
            <DateField form={form} name="date" label={t('expenses.date')} />
          </Card>
        }
      >
        <Card>
          <AmountField form={form} threshold={threshold} />
          <CategoryField form={form} />
          <AttachmentsField
            form={form}
            name="files"
            label={t('expenses.receipt')}
            hint={t('expenses.receiptHelp')}
          />
          {earlier?.files}
        </Card>
      </Columns>
    </DraftableFormScreen>
  );
}

export function NewExpenseScreen({ projectId }: { projectId?: string }) {
  const t = useT();
  const [id] = useState(newId);
  const date = useToday();
  const workedOn = useActiveShift()?.project;
  return (
    <ExpenseForm
      id={id}
      title={t('expenses.add')}
      start={{
        amount: '',
        category: '',
        note: '',
        date,
        projectId: projectId ?? workedOn?.id ?? '',
      }}
      knownProject={workedOn}
    />
  );
}

function Editor({ expense }: { expense: ShownExpense }) {
  const t = useT();
  const { files, count } = useReceipts(expense);
  const { id, amount, category, note, date, project, status, unsent, steps } = expense;
  const mayRemove = () => status !== 'submitted' && !unsent;
  return (
    <ExpenseForm
      id={id}
      title={t('expenses.edit')}
      start={{ amount: grouped(amount), category, note, date, projectId: project?.id ?? '' }}
      knownProject={project}
      notice={<StandingReason steps={steps} />}
      earlier={{ count, files: <Gallery files={files} mayRemove={mayRemove} /> }}
    />
  );
}

export function EditExpenseScreen({ expenseId }: { expenseId: string }) {
  const t = useT();
  const query = useExpense(expenseId);
  const mayChange = useMayChangeExpense(query.data);
  if (query.data && mayChange) return <Editor expense={query.data} />;
  return (
    <Screen title={t('expenses.edit')} width="form">
      <Loaded query={query}>
        {() => (
          <Empty
            icon="lock-closed-outline"
            title={t('common.noAccess')}
            text={t('expenses.locked')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

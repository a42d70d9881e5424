import { BigAmount, Card, Divider, Fact, IconButton, Notice, Stack, Text } from '@/components/kit';
import { RecordScreen } from '@/components/RecordScreen';
import { Requester, StepList } from '@/components/RequestParts';
import { StandingReason } from '@/components/StandingReason';
import { type ShownExpense, useExpense, useMayChangeExpense } from '@/hooks/expenses';
import { useGoBack, useOpen } from '@/hooks/navigation';
import { describeRefusal, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { NextStep, WayBack } from './ExpenseActions';
import { ExpenseBadge } from './ExpenseBadge';
import { Receipt } from './Receipt';

function Summary({ expense }: { expense: ShownExpense }) {
  const t = useT();
  const format = useFormat();
  const { by, amount, category, date, note, project } = expense;
  return (
    <Card feature gap={1.5}>
      <Requester name={by.name} badge={<ExpenseBadge expense={expense} />} />
      <Stack gap={0.5}>
        <BigAmount amount={amount} />
        <Text kind="hint">{`${t(`cash.categories.${category}`)} · ${format.fullDay(date)}`}</Text>
      </Stack>
      {note !== '' && <Text>{note}</Text>}
      {project && (
        <>
          <Divider />
          <Fact label={t('expenses.project')} value={project.name} />
        </>
      )}
    </Card>
  );
}

function Notices({ expense: { unsent, steps, status, twinId } }: { expense: ShownExpense }) {
  const t = useT();
  const open = useOpen();
  if (unsent?.refusal) {
    return (
      <Notice tone="bad" text={describeRefusal(t, unsent.refusal)} onPress={() => open('outbox')} />
    );
  }
  if (unsent) return <Notice title={t('outbox.savedOnPhone')} text={t('expenses.onPhoneHelp')} />;
  if (status === 'submitted' && twinId) {
    return (
      <Notice
        tone="warning"
        title={t('expenses.twin')}
        text={t('expenses.twinHelp')}
        onPress={() => open('expense', { expenseId: twinId })}
      />
    );
  }
  return <StandingReason steps={steps} />;
}

export function ExpenseScreen({ expenseId, isBeside }: { expenseId: string; isBeside?: boolean }) {
  const t = useT();
  const open = useOpen();
  const goBack = useGoBack();
  const query = useExpense(expenseId);
  const mayChange = useMayChangeExpense(query.data);

  return (
    <RecordScreen
      title={t('expenses.one')}
      query={query}
      isBeside={isBeside}
      actions={
        mayChange && (
          <IconButton
            icon="create-outline"
            label={t('expenses.edit')}
            onPress={() => open('editExpense', { expenseId })}
          />
        )
      }
      parts={(expense) => ({
        summary: (
          <>
            <Summary expense={expense} />
            <Notices expense={expense} />
          </>
        ),
        next: (mayChange || expense.status === 'submitted') && <NextStep expense={expense} />,
        evidence: <Receipt expense={expense} />,
        rest: (
          <>
            <StepList steps={expense.steps ?? []} />
            <WayBack expense={expense} onDeleted={isBeside ? undefined : goBack} />
          </>
        ),
      })}
    />
  );
}

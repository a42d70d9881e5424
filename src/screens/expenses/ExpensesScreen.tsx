import { useState } from 'react';
import { AmountRow } from '@/components/AmountRow';
import { Card, Fact } from '@/components/kit';
import { StatusList, useStatusFilter } from '@/components/StatusList';
import { useMay } from '@/context/MemberProvider';
import { type ListedExpense, useExpenses } from '@/hooks/expenses';
import { useOpen } from '@/hooks/navigation';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { rupiahText } from '@domain/amounts';
import { EXPENSE_OVERSEERS, type ExpenseStatus } from '@domain/expenses';
import { ExpenseBadge } from './ExpenseBadge';
import { ExpenseScreen } from './ExpenseScreen';

/** Those that need somebody come first. */
const STATUSES: ExpenseStatus[] = ['submitted', 'rejected', 'draft', 'approved', 'voided'];

interface RowProps {
  expense: ListedExpense;
  withName: boolean;
  onPress: () => void;
}

function ExpenseRow({ expense, withName, onPress }: RowProps) {
  const t = useT();
  const format = useFormat();
  const { note, category, amount, status, date, by, project } = expense;
  return (
    <AmountRow
      title={note || t(`cash.categories.${category}`)}
      amount={rupiahText(amount)}
      isVoid={status === 'voided'}
      detail={[format.date(date), withName ? by.name : project?.name]}
      badge={<ExpenseBadge expense={expense} />}
      onPress={onPress}
    />
  );
}

/** Given a project, it opens on the approved expenses that make up that part of its cost. */
export function ExpensesScreen({ projectId }: { projectId?: string }) {
  const t = useT();
  const open = useOpen();
  const mayAdd = useMay('expenses');
  const oversees = useMay(...EXPENSE_OVERSEERS);
  const [onlyMine, setOnlyMine] = useState(false);
  const ofTeam = oversees && !onlyMine;
  const filter = useStatusFilter<ExpenseStatus>(projectId ? 'approved' : undefined);
  const { firstPage, ...list } = useExpenses(filter.search, {
    ofTeam,
    projectId,
    status: filter.status,
  });

  const toggle = {
    label: t('expenses.mine'),
    chosen: onlyMine,
    onPress: () => setOnlyMine(!onlyMine),
  };
  const add = {
    label: t('expenses.add'),
    onPress: () => open('newExpense', projectId ? { projectId } : {}),
  };

  return (
    <StatusList
      {...list}
      title={t('expenses.title')}
      subtitle={firstPage?.projectName ?? undefined}
      filter={filter}
      searchLabel={t(ofTeam ? 'expenses.search' : 'expenses.searchMine')}
      statuses={STATUSES.map((value) => ({ value, label: t(`expenses.status.${value}`) }))}
      toggle={oversees ? toggle : undefined}
      totals={
        firstPage && (
          <Card gap={0.5}>
            <Fact label={t('expenses.waiting')} value={rupiahText(firstPage.waiting)} />
            <Fact
              label={t('expenses.approvedThisMonth')}
              value={rupiahText(firstPage.approvedThisMonth)}
            />
          </Card>
        )
      }
      row={(expense, onPress) => (
        <ExpenseRow expense={expense} withName={ofTeam} onPress={onPress} />
      )}
      beside={(id) => <ExpenseScreen key={id} expenseId={id} isBeside />}
      onOpen={(expenseId) => open('expense', { expenseId })}
      empty={{
        icon: 'receipt-outline',
        title: t('expenses.empty'),
        text: t(ofTeam ? 'expenses.emptyTeamHelp' : 'expenses.emptyHelp'),
      }}
      add={mayAdd ? add : undefined}
    />
  );
}

import { Bar, Button, Card, Divider, Fact, Stack, Text } from '@/components/kit';
import { useMay } from '@/context/MemberProvider';
import { useOpen } from '@/hooks/navigation';
import type { ProjectDetail } from '@/hooks/projects';
import { useT } from '@/locales';
import { rupiahText } from '@domain/amounts';
import { EXPENSE_OVERSEERS } from '@domain/expenses';

type Props = NonNullable<ProjectDetail['cost']> & { projectId: string };

export function CostCard({ projectId, budget, total, parts }: Props) {
  const t = useT();
  const open = useOpen();
  const seesExpenses = useMay(...EXPENSE_OVERSEERS);
  const hasLabour = parts.some(({ part }) => part === 'labour');
  const isOver = total > budget;
  return (
    <Card gap={1.5}>
      <Stack accessible gap={0.25}>
        <Text kind="hint">
          {t(hasLabour ? 'projects.cost.toDate' : 'projects.cost.excludingLabour')}
        </Text>
        <Text kind="title" maxFontSizeMultiplier={1.1}>
          {rupiahText(total)}
        </Text>
      </Stack>
      {budget > 0 && <Bar share={total / budget} color={isOver ? 'bad' : 'accent'} />}
      {parts.map(({ part, amount }) => (
        <Fact key={part} label={t(`projects.cost.parts.${part}`)} value={rupiahText(amount)} />
      ))}
      <Divider />
      <Fact
        label={t('projects.cost.budget')}
        value={budget > 0 ? rupiahText(budget) : t('projects.notSet')}
      />
      {/* Without labour, what is left would read as more than it is. */}
      {budget > 0 && (isOver || hasLabour) && (
        <Fact
          label={t(isOver ? 'projects.cost.over' : 'projects.cost.left')}
          value={rupiahText(Math.abs(budget - total))}
          color={isOver ? 'bad' : undefined}
        />
      )}
      {seesExpenses && (
        <Button
          compact
          look="outline"
          icon="receipt-outline"
          label={t('expenses.ofProject')}
          onPress={() => open('projectExpenses', { projectId })}
        />
      )}
    </Card>
  );
}

import { Badge, Row } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import type { Task } from '@/hooks/tasks';
import { useToday } from '@/hooks/time';
import { useT } from '@/locales';
import { useFormat } from '@/locales/format';
import type { Tone } from '@/theme';
import type { TaskStatus } from '@domain/projects';
import { dayAfter } from '@domain/time';

const TONES: Record<TaskStatus, Tone> = { todo: 'neutral', inProgress: 'warning', done: 'good' };

export function TaskBadge({ status }: { status: TaskStatus }) {
  const t = useT();
  return <Badge tone={TONES[status]} label={t(`projects.task.statuses.${status}`)} />;
}

export const OverdueBadge = () => <Badge tone="bad" label={useT()('projects.task.overdue')} />;

export function useDue({ dueDate, status }: Task) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  if (!dueDate || status === 'done') return undefined;
  const near = {
    [today]: t('projects.task.today'),
    [dayAfter(today, 1)]: t('projects.task.tomorrow'),
  };
  return {
    isOverdue: dueDate < today,
    text: t('projects.task.due', { when: near[dueDate] ?? format.date(dueDate) }),
  };
}

export function TaskRow({ task, about }: { task: Task; about: string }) {
  const open = useOpen();
  const due = useDue(task);
  return (
    <Row
      title={task.title}
      detail={[about, due?.text]}
      badge={due?.isOverdue ? <OverdueBadge /> : <TaskBadge status={task.status} />}
      onPress={() => open('task', { taskId: task.id })}
    />
  );
}

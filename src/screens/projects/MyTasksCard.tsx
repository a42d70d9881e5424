import { List } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { useMyTasks } from '@/hooks/tasks';
import { useT } from '@/locales';
import { TaskRow } from './TaskRow';

const MOST_SHOWN = 3;

export function MyTasksCard() {
  const t = useT();
  const open = useOpen();
  const { tasks } = useMyTasks();
  if (tasks.length === 0) return null;
  return (
    <List
      title={t('projects.task.mine')}
      link={{ label: t('common.seeAll'), onPress: () => open('myTasks') }}
    >
      {tasks.slice(0, MOST_SHOWN).map((task) => (
        <TaskRow key={task.id} task={task} about={task.project.name} />
      ))}
    </List>
  );
}

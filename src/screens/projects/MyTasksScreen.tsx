import { useState } from 'react';
import { ListScreen, matchesSearch, SearchField } from '@/components/kit';
import { useMyTasks } from '@/hooks/tasks';
import { useT } from '@/locales';
import { TaskRow } from './TaskRow';

export function MyTasksScreen() {
  const t = useT();
  const { query, tasks } = useMyTasks();
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title={t('projects.task.mine')}
      query={query}
      toolbar={
        tasks.length > 0 && (
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        )
      }
      items={tasks.filter(({ title, project }) => matchesSearch(search, title, project.name))}
      row={(task) => <TaskRow task={task} about={task.project.name} />}
      empty={
        tasks.length > 0
          ? { icon: 'search-outline', title: t('common.noMatch') }
          : {
              icon: 'checkmark-done-outline',
              title: t('projects.task.noneOpen'),
              text: t('projects.task.noneOpenHelp'),
            }
      }
    />
  );
}

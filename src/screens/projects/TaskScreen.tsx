import {
  Button,
  Columns,
  IconButton,
  Loaded,
  Notice,
  Screen,
  Spinner,
  useIsDesk,
} from '@/components/kit';
import { UsageList } from '@/components/UsageList';
import { useOpen } from '@/hooks/navigation';
import { type Task, useSetTaskStatus, useTask } from '@/hooks/tasks';
import { useT } from '@/locales';
import { Refusal } from '@domain/refusal';
import { TaskCard } from './TaskCard';
import { TaskNotes } from './TaskNotes';

function NextStep({ task }: { task: Task }) {
  const t = useT();
  const setStatus = useSetTaskStatus(task);
  return task.status === 'todo' ? (
    <Button icon="play" label={t('projects.task.start')} onPress={() => setStatus('inProgress')} />
  ) : (
    <Button icon="checkmark" label={t('projects.task.finish')} onPress={() => setStatus('done')} />
  );
}

export function TaskScreen({ taskId }: { taskId: string }) {
  const t = useT();
  const open = useOpen();
  const isDesk = useIsDesk();
  const query = useTask(taskId);
  const known = query.error instanceof Refusal ? undefined : query.data;
  const action = known?.maySetStatus && known.task.status !== 'done' && (
    <NextStep task={known.task} />
  );

  return (
    <Screen
      title={t('projects.task.one')}
      subtitle={known?.project.name}
      width="columns"
      query={query}
      actions={
        known && (
          <IconButton
            icon="briefcase-outline"
            label={t('projects.open')}
            onPress={() => open('project', { projectId: known.project.id })}
          />
        )
      }
      footer={!isDesk && action}
    >
      <Loaded query={query}>
        {(detail) => (
          <Columns
            side={
              <>
                <TaskNotes {...detail} />
                {!detail.notes &&
                  (query.error ? (
                    <Notice text={t('projects.task.restNeedsSignal')} />
                  ) : (
                    <Spinner />
                  ))}
              </>
            }
          >
            <TaskCard {...detail} />
            {isDesk && action}
            <UsageList usage={detail.usage ?? []} projectId={detail.project.id} taskId={taskId} />
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}

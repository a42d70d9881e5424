import { useQueryClient } from '@tanstack/react-query';
import { useMay, useMember } from '@/context/MemberProvider';
import { catchUp } from '@/context/upkeep';
import { readClock } from '@/db/clock';
import { transact } from '@/db/store';
import { newId } from '@/device/ids';
import {
  deleteTask,
  fetchMyTasks,
  fetchTask,
  saveTask,
  type Task,
  type TaskDetail,
} from '@/services/tasks';
import { enqueue } from '@/sync/queue';
import type { TaskForm, TaskStatus } from '@domain/projects';
import { useUserId } from './clock';
import { useRead, useWrite } from './data';
import { useUntilRead } from './handover';
import { useUnsent } from './outbox';
import { FIRST_READ } from './projects';

export type { Task };

/** Its lists are missing until the task itself has been read. */
export type KnownTask = Partial<TaskDetail> & Pick<TaskDetail, 'task' | 'project' | 'maySetStatus'>;

const MY_TASKS = ['my-tasks'];

/** Gives a task the status that this phone has set, while that is still on its way. */
export function useWithQueuedStatus() {
  const changes = useUntilRead(useUnsent().filter((item) => item.kind === 'taskStatus'));
  return <Each extends Task>(task: Each): Each => {
    const latest = changes.findLast(
      ({ payload, refusal }) => payload.taskId === task.id && !refusal,
    );
    return latest ? { ...task, status: latest.payload.status } : task;
  };
}

export function useMyTasks() {
  const query = useRead(MY_TASKS, fetchMyTasks, { enabled: useMay('projects', 'projectsManage') });
  const tasks = (query.data ?? []).map(useWithQueuedStatus());
  return { query, tasks: tasks.filter(({ status }) => status !== 'done') };
}

/** One's own task opens with what Home knows of it, so it can be worked on with no signal. */
export function useTask(taskId: string) {
  const { data, error, dataUpdatedAt, refetch } = useRead<KnownTask>(
    ['task', taskId],
    (companyId) => fetchTask(companyId, taskId, FIRST_READ),
  );
  const mine = useQueryClient().getQueryState<Awaited<ReturnType<typeof fetchMyTasks>>>(MY_TASKS);
  const task = mine?.data?.find(({ id }) => id === taskId);
  const known: KnownTask | undefined =
    data ?? (task && { task, project: task.project, maySetStatus: true });
  const withQueuedStatus = useWithQueuedStatus();
  return {
    data: known && { ...known, task: withQueuedStatus(known.task) },
    error,
    refetch,
    dataUpdatedAt: dataUpdatedAt || (mine?.dataUpdatedAt ?? 0),
  };
}

export function useSetTaskStatus({ id: taskId, title }: Task) {
  const userId = useUserId();
  const companyId = useMember().company.id;
  return async (status: TaskStatus) => {
    await transact(async (tx) => {
      const at = (await readClock(tx)).now;
      const payload = { companyId, taskId, title, status, at };
      await enqueue(tx, userId, { kind: 'taskStatus', id: newId(), at, payload });
    });
    void catchUp();
  };
}

export const useSaveTask = (projectId: string, taskId?: string) =>
  useWrite((form: TaskForm, { id, companyId }) =>
    saveTask({ ...form, id: taskId ?? id, companyId, projectId }),
  );

export const useDeleteTask = () =>
  useWrite((taskId: string, { companyId }) => deleteTask(companyId, taskId));

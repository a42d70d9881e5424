import { z } from 'zod';
import { type TaskForm, type TaskStatus, taskStatus } from '@domain/projects';
import { materialUsage } from '@domain/stock';
import { rpc, saved } from './call';
import { named, noteList } from './notes';

export const task = z.object({
  id: z.string(),
  title: z.string(),
  assignee: named.nullable(),
  dueDate: z.string().nullable(),
  status: taskStatus,
  weight: z.number(),
});

const myTasks = z.array(task.extend({ project: named }));

const taskDetail = z.object({
  task,
  project: named,
  maySetStatus: z.boolean(),
  notes: noteList,
  usage: materialUsage,
});

export type Task = z.output<typeof task>;
export type TaskDetail = z.output<typeof taskDetail>;

export const fetchMyTasks = (companyId: string) =>
  rpc('my_tasks', { p_company: companyId }, myTasks);

export const fetchTask = (companyId: string, taskId: string, most: number) =>
  rpc('task_detail', { p_company: companyId, p_task: taskId, p_most: most }, taskDetail);

export const saveTask = (form: TaskForm & { id: string; companyId: string; projectId: string }) =>
  rpc(
    'save_task',
    {
      p_id: form.id,
      p_company: form.companyId,
      p_project: form.projectId,
      p_title: form.title,
      p_assignee: form.assigneeId,
      p_due_date: form.dueDate,
      p_weight: form.weight,
    },
    saved,
  );

export const deleteTask = (companyId: string, taskId: string) =>
  rpc('delete_task', { p_company: companyId, p_id: taskId }, saved);

interface StatusChange {
  companyId: string;
  taskId: string;
  title: string;
  status: TaskStatus;
  at: number;
}

export const sendTaskStatus = ({ companyId, taskId, status, at }: StatusChange, sentAt: number) =>
  rpc(
    'set_task_status',
    { p_company: companyId, p_task: taskId, p_status: status, p_age_ms: sentAt - at },
    saved,
  );

import {
  Card,
  DateField,
  FormScreen,
  Loaded,
  SelectField,
  TextField,
  toast,
  useForm,
} from '@/components/kit';
import { useGoBack } from '@/hooks/navigation';
import { useProjectPeople } from '@/hooks/projects';
import { type Task, useSaveTask, useTask } from '@/hooks/tasks';
import { useT } from '@/locales';
import { taskForm } from '@domain/projects';
import { OnceLoaded } from './OnceLoaded';

const fieldsOf = (task?: Task) => ({
  title: task?.title ?? '',
  assigneeId: task?.assignee?.id ?? '',
  dueDate: task?.dueDate ?? '',
  weight: String(task?.weight ?? 1),
});

function TaskForm({ projectId, task }: { projectId: string; task?: Task }) {
  const t = useT();
  const goBack = useGoBack();
  const people = useProjectPeople(projectId);
  const save = useSaveTask(projectId, task?.id);
  const form = useForm(taskForm, fieldsOf(task), async (values) => {
    await save(values);
    toast(t('projects.task.saved'));
    goBack();
  });
  // Listed apart, since they may have been deactivated.
  const current = task?.assignee;

  return (
    <FormScreen form={form} title={t(task ? 'projects.task.edit' : 'projects.task.add')}>
      <Card>
        <TextField form={form} name="title" kind="text" label={t('projects.task.title')} />
        <Loaded query={people}>
          {(members) => (
            <SelectField
              form={form}
              name="assigneeId"
              label={t('projects.task.assignee')}
              choices={[
                { value: '', label: t('projects.task.nobody') },
                ...(current ? [{ value: current.id, label: current.name }] : []),
                ...members
                  .filter(({ id }) => id !== current?.id)
                  .map(({ id, name, onTeam }) => ({
                    value: id,
                    label: name,
                    detail: onTeam ? t('projects.task.onTeam') : undefined,
                  })),
              ]}
            />
          )}
        </Loaded>
        <DateField optional form={form} name="dueDate" label={t('projects.task.optionalDueDate')} />
        <TextField
          form={form}
          name="weight"
          kind="digits"
          label={t('projects.task.weight')}
          hint={t('projects.task.weightHelp')}
        />
      </Card>
    </FormScreen>
  );
}

export const NewTaskScreen = ({ projectId }: { projectId: string }) => (
  <TaskForm projectId={projectId} />
);

export function EditTaskScreen({ taskId }: { taskId: string }) {
  const t = useT();
  return (
    <OnceLoaded title={t('projects.task.edit')} query={useTask(taskId)}>
      {({ task, project }) => <TaskForm projectId={project.id} task={task} />}
    </OnceLoaded>
  );
}

import { AttachmentsField } from '@/components/attachments';
import { Card, FormScreen, TextField, useForm } from '@/components/kit';
import { useGoBack } from '@/hooks/navigation';
import { useWriteNote } from '@/hooks/notes';
import { type KnownTask, useTask } from '@/hooks/tasks';
import { useT } from '@/locales';
import { taskNoteForm } from '@domain/projects';
import { OnceLoaded } from './OnceLoaded';

function NoteForm({ task, project }: KnownTask) {
  const t = useT();
  const goBack = useGoBack();
  const write = useWriteNote();
  const form = useForm(taskNoteForm, { text: '', files: [] }, (note) =>
    write({ ...note, projectId: project.id, taskId: task.id }).then(goBack),
  );
  return (
    <FormScreen form={form} title={t('projects.note.title')} subtitle={task.title}>
      <Card>
        <TextField form={form} name="text" kind="note" label={t('projects.note.text')} />
        <AttachmentsField
          photosOnly
          form={form}
          name="files"
          label={t('projects.sections.photos')}
        />
      </Card>
    </FormScreen>
  );
}

export function TaskNoteScreen({ taskId }: { taskId: string }) {
  const t = useT();
  return (
    <OnceLoaded title={t('projects.note.title')} query={useTask(taskId)}>
      {(known) => <NoteForm {...known} />}
    </OnceLoaded>
  );
}

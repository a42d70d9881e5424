import { Button } from '@/components/kit';
import { useOpen } from '@/hooks/navigation';
import { useNotesOf } from '@/hooks/notes';
import { useLongList } from '@/hooks/projects';
import type { KnownTask } from '@/hooks/tasks';
import { useT } from '@/locales';
import { LongList } from './LongList';
import { NoteCard } from './NoteCard';

export function TaskNotes({ task, project, notes: stored }: KnownTask) {
  const t = useT();
  const open = useOpen();
  const { items, paging } = useLongList(
    { list: 'notes', projectId: project.id, taskId: task.id },
    stored ?? [],
  );
  const notes = useNotesOf(task.id, items);
  return (
    <>
      <Button
        look="outline"
        icon="camera-outline"
        label={t('projects.note.add')}
        onPress={() => open('newTaskNote', { taskId: task.id })}
      />
      <LongList
        paging={paging}
        isEmpty={stored !== undefined && notes.length === 0}
        empty={{
          icon: 'chatbox-outline',
          title: t('projects.note.none'),
          text: t('projects.note.noneHelp'),
        }}
      >
        {notes.map((note) => (
          <NoteCard key={note.id} note={note} />
        ))}
      </LongList>
    </>
  );
}

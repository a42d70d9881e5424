import { Gallery } from '@/components/attachments';
import { Card, List } from '@/components/kit';
import { UsageList } from '@/components/UsageList';
import { useFilesOf } from '@/hooks/attachments';
import { useMayTakeDown, useNotesOf } from '@/hooks/notes';
import { type ProjectDetail, useLongList } from '@/hooks/projects';
import { useWithQueuedStatus } from '@/hooks/tasks';
import { useT } from '@/locales';
import { LongList } from './LongList';
import { NoteCard } from './NoteCard';
import { TaskRow } from './TaskRow';

interface Props {
  project: ProjectDetail;
}

export function Tasks({ project }: Props) {
  const t = useT();
  const { items, ...list } = useLongList(
    { list: 'tasks', projectId: project.card.id },
    project.tasks,
  );
  const tasks = items.map(useWithQueuedStatus());
  return (
    <LongList
      {...list}
      isEmpty={tasks.length === 0}
      empty={{
        icon: 'checkbox-outline',
        title: t('projects.task.none'),
        text: t('projects.task.noneHelp'),
      }}
    >
      <List>
        {tasks.map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            about={task.assignee?.name ?? t('projects.task.nobody')}
          />
        ))}
      </List>
    </LongList>
  );
}

export function Reports({ project }: Props) {
  const t = useT();
  const { items, ...list } = useLongList(
    { list: 'reports', projectId: project.card.id },
    project.reports,
  );
  const reports = useNotesOf(project.card.id, items);
  return (
    <LongList
      {...list}
      isEmpty={reports.length === 0}
      empty={{
        icon: 'reader-outline',
        title: t('projects.report.none'),
        text: t('projects.report.noneHelp'),
      }}
    >
      {reports.map((report) => (
        <NoteCard key={report.id} note={report} />
      ))}
    </LongList>
  );
}

export function Photos({ project }: Props) {
  const t = useT();
  const { items, paging } = useLongList(
    { list: 'photos', projectId: project.card.id },
    project.photos,
  );
  const photos = useFilesOf(project.card.id, items).filter(({ kind }) => kind === 'photo');
  return (
    <LongList
      paging={paging}
      isEmpty={photos.length === 0}
      empty={{
        icon: 'images-outline',
        title: t('projects.noPhotos'),
        text: t('projects.noPhotosHelp'),
      }}
    >
      <Card>
        <Gallery files={photos} mayRemove={useMayTakeDown()} />
      </Card>
    </LongList>
  );
}

export function Documents({ project }: Props) {
  const t = useT();
  const { items, ...list } = useLongList(
    { list: 'documents', projectId: project.card.id },
    project.documents,
  );
  const documents = useFilesOf(project.card.id, items).filter(({ kind }) => kind === 'document');
  return (
    <LongList
      {...list}
      isEmpty={documents.length === 0}
      empty={{
        icon: 'documents-outline',
        title: t('projects.noDocuments'),
        text: t('projects.noDocumentsHelp'),
      }}
    >
      <List>
        <Gallery files={documents} mayRemove={useMayTakeDown()} />
      </List>
    </LongList>
  );
}

export function Materials({ project }: Props) {
  return <UsageList usage={project.usage} projectId={project.card.id} />;
}

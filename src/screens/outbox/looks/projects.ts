import type { Queued } from '@/hooks/outbox';
import { ReportEditor } from '@/screens/projects/ReportEditor';
import type { Looks } from './look';

const EXCERPT = 80;

/** A refused one is shown whole, as this may be the last place where it can be read. */
const opening = ({ payload: { text }, refusal }: Queued<'report' | 'taskNote'>) =>
  !refusal && text.length > EXCERPT ? `${[...text].slice(0, EXCERPT).join('')}…` : text;

export const projectsLooks: Looks = {
  attachment: {
    icon: 'attach-outline',
    title: 'attachments.title',
    detail: ({ payload }) => (payload.kind === 'document' ? payload.name : undefined),
  },
  report: {
    icon: 'reader-outline',
    title: 'projects.report.title',
    detail: opening,
    Editor: ReportEditor,
  },
  taskNote: { icon: 'chatbox-outline', title: 'projects.note.title', detail: opening },
  taskStatus: {
    icon: 'checkbox-outline',
    title: 'projects.task.statusChange',
    detail: ({ payload }) => payload.title,
  },
};

import { sendNote } from '@/services/notes';
import { sendTaskStatus } from '@/services/tasks';
import { attachment } from './attachment';
import { queuedKind } from './kind';

const note = queuedKind({ role: 'action', send: sendNote });

export const projectsKinds = {
  attachment,
  report: note,
  taskNote: note,
  taskStatus: queuedKind({ role: 'action', send: sendTaskStatus }),
};

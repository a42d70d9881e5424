import { z } from 'zod';
import { day, name } from '../../../_shared/domain/fields.ts';
import type { Entry } from '../../language/names.ts';
import { draftTool } from './form.ts';

const current = (entries: Entry[]) =>
  entries.filter(({ isPast }) => !isPast).sort((a, b) => a.name.localeCompare(b.name));

export const draftTask = draftTool({
  name: 'draft_task',
  title: { en: 'New task', id: 'Tugas baru' },
  about: 'Drafts a task on a project, for the user to confirm.',
  needs: ['projectsManage'],
  takes: {
    title: 'What is to be done.',
    project: "The project's name.",
    assignee: "The member's name.",
    dueDate: 'YYYY-MM-DD.',
  },
  async fill(form, _, { t, directory }) {
    const { project, person } = await directory();
    return {
      kind: 'task',
      title: form.typed('text', 'title', t('Task', 'Tugas'), name),
      project: form.choice('project', t('Project', 'Proyek'), current(project)),
      assignee: form.choice('assignee', t('Assignee', 'Pelaksana'), current(person), {
        optional: true,
      }),
      dueDate:
        form.day('dueDate', t('Due date', 'Tenggat'), {
          isDeadline: true,
          rule: day.or(z.literal('')),
        }) || null,
    };
  },
});

import { z } from 'zod';
import { attachmentList } from '@domain/attachments';
import type { Day } from '@domain/time';
import { rpc, saved } from './call';
import { removeFile } from './files';

export const named = z.object({ id: z.string(), name: z.string() });

const note = z.object({
  id: z.string(),
  text: z.string(),
  reportDate: z.string().nullable(),
  at: z.number(),
  by: named,
  files: attachmentList,
});

export const noteList = z.array(note);

export type Note = z.output<typeof note>;

/** A note on a task, or with a date instead, a site report. */
export interface NoteDraft {
  projectId: string;
  taskId?: string;
  reportDate?: Day;
  text: string;
}

export const sendNote = (
  draft: NoteDraft & { id: string; companyId: string; at: number },
  sentAt: number,
) =>
  rpc(
    'add_note',
    {
      p_id: draft.id,
      p_company: draft.companyId,
      p_project: draft.projectId,
      p_task: draft.taskId,
      p_report_date: draft.reportDate,
      p_text: draft.text,
      p_age_ms: sentAt - draft.at,
    },
    saved,
  );

export async function deleteNote(companyId: string, { id, files }: Note) {
  await Promise.all(files.map(({ path }) => removeFile(path)));
  await rpc('delete_note', { p_company: companyId, p_id: id }, saved);
}

import { useMay, useMember } from '@/context/MemberProvider';
import { newId } from '@/device/ids';
import { deleteNote, type Note, type NoteDraft } from '@/services/notes';
import type { PickedFile } from '@domain/attachments';
import { useAttach } from './attachments';
import { useRecordedTime } from './clock';
import { useWrite } from './data';
import { useUntilRead } from './handover';
import { useUnsent } from './outbox';

export type ShownNote = Note & { unsent?: 'waiting' | 'refused' };

export function useWriteNote() {
  const attach = useAttach();
  const companyId = useMember().company.id;
  return ({ files, ...draft }: NoteDraft & { files: PickedFile[] }) => {
    const id = newId();
    const kind = draft.taskId ? 'taskNote' : 'report';
    return attach({
      parent: { type: kind, id },
      files,
      after: (at) => ({ kind, id, at, payload: { ...draft, id, companyId, at } }),
    });
  };
}

/** A task's notes or a project's reports, led by those still on this phone. */
export function useNotesOf(taskOrProjectId: string, stored: Note[]): ShownNote[] {
  const by = useMember();
  const recorded = useRecordedTime();
  const queued = useUntilRead(
    useUnsent().filter((item) => item.kind === 'report' || item.kind === 'taskNote'),
  )
    .filter(({ payload }) => (payload.taskId ?? payload.projectId) === taskOrProjectId)
    .filter((item) => !stored.some(({ id }) => id === item.id))
    .map(({ id, at, refusal, payload }): ShownNote => ({
      id,
      by,
      at: recorded(at),
      text: payload.text,
      reportDate: payload.reportDate ?? null,
      files: [],
      unsent: refusal ? 'refused' : 'waiting',
    }));
  return [...queued.reverse(), ...stored];
}

export const useDeleteNote = () =>
  useWrite((note: Note, { companyId }) => deleteNote(companyId, note));

/** Whether the member may delete a note or file of a project. */
export function useMayTakeDown() {
  const { id } = useMember();
  const manages = useMay('projectsManage');
  return ({ by }: Pick<Note, 'by'>) => manages || by.id === id;
}

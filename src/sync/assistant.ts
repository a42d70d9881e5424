// A question does not go through the outbox: its answer is wanted now, so only the asker retries it.
import { type Question, questionsKey } from '@/db/assistant';
import { read, transact } from '@/db/store';
import { deleteKeptFile, keepFile } from '@/device/files';
import { addMessage, askAssistant } from '@/services/assistant';
import type { Language } from '@domain/assistant/request';
import type { PickedFile } from '@domain/attachments';
import { sendAttachment, storedName } from './kinds/attachment';

const MOST_KEPT = 20;

export const readQuestions = async (memberId: string) => (await read(questionsKey(memberId))) ?? [];

async function changeQuestions(memberId: string, change: (kept: Question[]) => Question[]) {
  const dropped = await transact(async (tx) => {
    const before = (await tx.get(questionsKey(memberId))) ?? [];
    const after = change(before);
    tx.set(questionsKey(memberId), after.length > 0 ? after : null);
    return before.filter((question) => !after.includes(question));
  });
  await Promise.all(dropped.map(({ file }) => file && deleteKeptFile(storedName(file))));
}

export async function keepQuestion(memberId: string, question: Question & { file?: PickedFile }) {
  if (question.file) await keepFile(storedName(question.file), question.file.uri);
  await changeQuestions(memberId, (kept) => [...kept, question].slice(-MOST_KEPT));
}

export const forgetQuestion = (memberId: string, questionId: string) =>
  changeQuestions(memberId, (kept) => kept.filter(({ id }) => id !== questionId));

/** Safe to repeat. A file that has already arrived is not sent again. */
export async function putQuestion(companyId: string, language: Language, question: Question) {
  const { id, text, call, file, recordingMs } = question;
  const request = { companyId, language, id, text, call };
  if (file && !(await addMessage(request, recordingMs)).exchange.file) {
    await sendAttachment({ ...file, companyId, parent: { type: 'assistantMessage', id } });
  }
  return askAssistant(request);
}

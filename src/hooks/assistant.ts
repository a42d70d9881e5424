import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useMember } from '@/context/MemberProvider';
import { usePhone } from '@/context/phone';
import type { Question } from '@/db/assistant';
import { keptFileUri } from '@/device/files';
import { newId } from '@/device/ids';
import { useLanguage } from '@/locales';
import { signedLink } from '@/services/files';
import { forgetQuestion, keepQuestion, putQuestion, readQuestions } from '@/sync/assistant';
import { storedName } from '@/sync/kinds/attachment';
import type { Exchange } from '@domain/assistant/reply';
import type { Attachment, FileFacts, PickedFile } from '@domain/attachments';
import { useAddToHistory, useHistory } from './assistant-history';
import { useRead } from './data';

export type Message = Omit<Question, 'id' | 'at' | 'file'> & { file?: PickedFile };

/** Resolves once the message is stored on this phone. Its reply comes in its own time. */
export type Send = (message: Message) => Promise<void>;

/** A message with its reply. Its file has no path while it is only on this phone. */
export interface Turn extends Omit<Exchange, 'file'> {
  file: Attachment | FileFacts | null;
  isWaiting: boolean;
  error?: Error | null;
}

const ASKING = { mutationKey: ['ask-assistant'] };

export const linkToFile = (file: Attachment | FileFacts) =>
  'path' in file ? signedLink(file.path) : keptFileUri(storedName(file));

/** The questions on this phone. Each is forgotten once the history holds its reply. */
function useKeptQuestions(stored: Exchange[]) {
  const memberId = useMember().id;
  const { data: questions = [], refetch } = useRead(['questions'], () => readQuestions(memberId), {
    meta: { fleeting: true },
  });

  const answeredId = stored.find(
    ({ id, reply }) => reply && questions.some((kept) => kept.id === id),
  )?.id;
  useEffect(() => {
    if (answeredId) void forgetQuestion(memberId, answeredId).then(() => refetch());
  }, [answeredId, memberId, refetch]);

  async function keep(question: Question & Message) {
    await keepQuestion(memberId, question);
    void refetch();
  }
  return { questions, keep };
}

function useAsking() {
  const { company } = useMember();
  const language = useLanguage();
  const addToHistory = useAddToHistory();
  const { mutate: ask } = useMutation({
    ...ASKING,
    networkMode: 'always',
    mutationFn: (question: Question) => putQuestion(company.id, language, question),
    onSuccess(exchange) {
      if (exchange.reply) AccessibilityInfo.announceForAccessibility(exchange.reply.text);
      return addToHistory(exchange);
    },
  });
  const tries = useMutationState({
    filters: ASKING,
    select: ({ state: { variables, status, error } }) => ({
      id: (variables as Question | undefined)?.id,
      isWaiting: status === 'pending',
      error,
    }),
  });
  return { ask, lastTry: (id: string) => tries.findLast((each) => each.id === id) };
}

/** The member's chat, oldest turn first. */
export function useChat() {
  const history = useHistory();
  const stored = history.data?.pages.flatMap(({ items }) => items) ?? [];
  const { questions, keep } = useKeptQuestions(stored);
  const { ask, lastTry } = useAsking();
  const clockSkew = usePhone(({ identity }) => identity?.clockSkew ?? 0);

  const byId = new Map<string, Omit<Turn, 'isWaiting'>>();
  for (const { id, at, text, file = null, recordingMs = null } of questions)
    byId.set(id, { id, at, text, file, recordingMs, reply: null, outcome: null });
  for (const exchange of stored)
    byId.set(exchange.id, {
      ...exchange,
      file: exchange.file ?? byId.get(exchange.id)?.file ?? null,
    });
  const turns = [...byId.values()]
    .map((turn): Turn => ({ isWaiting: false, ...lastTry(turn.id), ...turn }))
    .sort((a, b) => a.at - b.at);

  const send: Send = async (message) => {
    const at = Math.max(Date.now() - clockSkew, (turns.at(-1)?.at ?? 0) + 1);
    const question = { ...message, id: newId(), at };
    await keep(question);
    ask(question);
  };

  function retry({ id, at, text }: Turn) {
    ask(questions.find((kept) => kept.id === id) ?? { id, at, text });
  }

  return { history, turns, send, retry };
}

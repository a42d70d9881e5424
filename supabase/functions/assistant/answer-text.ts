import type { Reply } from '../_shared/domain/assistant/reply.ts';
import type { ToolCall } from '../_shared/domain/assistant/request.ts';
import type { Caller } from './caller.ts';
import { understand, type Understanding } from './language/understand.ts';
import { isGrounded, withoutGuesses } from './servers/grounding.ts';
import type { Servers } from './servers/http.ts';
import { askForCalls } from './servers/model.ts';
import { choicesOf, menuOf } from './tools/index.ts';
import { runCalls } from './tools/run.ts';
import { leftOut, tookAs } from './tools/wording.ts';

export interface Conversation extends Servers {
  caller: Caller;
  /** What the last message asked, if it is recent. */
  previous?: ToolCall;
  /** Ends the wait for the servers, together. */
  signal: AbortSignal;
}

async function byRules(read: Understanding, caller: Caller): Promise<Reply> {
  const { t } = caller;
  if (read.isUnsure) {
    const choices = choicesOf(read.calls, caller);
    return choices.length > 0
      ? { text: t('Which of these do you mean?', 'Maksud Anda yang mana?'), choices }
      : {
          text: t(
            'I did not understand that. Try other words, or pick one:',
            'Saya belum paham. Coba kata lain, atau pilih:',
          ),
          choices: menuOf(caller),
        };
  }
  const notes = [
    read.wantsChange &&
      t(
        'I cannot change or decide anything. Open the record to do that.',
        'Saya tidak bisa mengubah atau memutuskan. Buka datanya untuk itu.',
      ),
    ...read.guesses.map(({ typed, text }) => tookAs(typed, text, caller)),
    read.leftOut.length > 0 && leftOut(read.leftOut.join(', '), caller),
  ];
  return runCalls(
    read.calls,
    caller,
    notes.filter((note) => note !== false),
  );
}

/** The rules answer what they understand in full. A model, if there is one, gets the rest. */
export async function answerText(
  text: string,
  { caller, previous, model, signal }: Conversation,
): Promise<Reply> {
  const read = understand(text, await caller.directory(), caller, previous);
  if (!model || read.isWhole) return byRules(read, caller);

  const answer = await askForCalls(model, { text, previous }, caller, signal).catch((error) => {
    if (read.isUnsure) throw error;
    console.error(error);
  });
  if (answer?.calls.length)
    return runCalls(
      answer.calls.map((call) => withoutGuesses(call, text)),
      caller,
    );
  if (!answer || !read.isUnsure || !isGrounded(answer.prose, text)) return byRules(read, caller);

  const source = caller.t(
    "A language model wrote this, without the company's records.",
    'Ini ditulis model bahasa, tanpa melihat data perusahaan.',
  );
  return { text: `${answer.prose}\n\n${source}` };
}

import { z } from 'zod';
import { type Exchange, exchange, type Reply } from '../_shared/domain/assistant/reply.ts';
import {
  type AssistantRequest,
  type ToolCall,
  toolCall,
} from '../_shared/domain/assistant/request.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { SECOND } from '../_shared/domain/time.ts';
import { resultOf } from '../_shared/result.ts';
import { answerDocument, answerRecording } from './answer-file.ts';
import { answerText, type Conversation } from './answer-text.ts';
import { callerOf, type Client, identity } from './caller.ts';
import type { Servers } from './servers/http.ts';
import { runCalls } from './tools/run.ts';

/** Shorter than the app's request timeout of 30 seconds. */
const SERVER_TIMEOUT_MS = 24 * SECOND;
const MAX_TEXT_LENGTH = 8000;

const opened = identity.extend({ exchange, previous: toolCall.optional().catch(undefined) });

/** Postgres refuses NUL and half of a surrogate pair, which a file or a model may hold. */
const storable = (value: unknown) =>
  JSON.parse(JSON.stringify(value), (_, each) =>
    typeof each === 'string' ? each.slice(0, MAX_TEXT_LENGTH).replace(/\0|\p{Cs}/gu, '') : each,
  );

function answer(
  { text, file }: Exchange,
  call: ToolCall | undefined,
  conversation: Conversation,
): Promise<Reply & { heard?: string }> {
  if (call) return runCalls([call], conversation.caller);
  if (file?.kind === 'recording') return answerRecording(file, conversation);
  if (file) return answerDocument(file, text, conversation);
  if (!text) throw new Refusal('invalid');
  return answerText(text, conversation);
}

/** Stores the message, answers it and stores the reply, all as the caller. A failure leaves the message. */
export async function converse(
  client: Client,
  request: AssistantRequest,
  servers: Servers,
  timeoutMs = SERVER_TIMEOUT_MS,
) {
  const { companyId, id, text, language, call } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  const stored = opened.parse(
    await resultOf(
      client.rpc('add_assistant_message', { p_company: companyId, p_id: id, p_text: text }),
    ),
  );
  if (stored.exchange.reply) return stored.exchange;

  const caller = callerOf(client, stored, language);
  const { heard, ...reply } = storable(
    await answer(stored.exchange, call, { ...servers, caller, previous: stored.previous, signal }),
  );
  return caller.read(
    'add_assistant_reply',
    { p_message: id, p_reply: reply, p_language: language, p_heard: heard },
    z.custom<Exchange>(),
  );
}

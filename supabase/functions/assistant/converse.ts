import type { SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { resultOf } from '../_shared/clients.ts';
import { exchange } from '../_shared/domain/assistant/reply.ts';
import type { AssistantRequest } from '../_shared/domain/assistant/request.ts';
import type { Database } from '../_shared/domain/database.types.ts';

const NOT_UNDERSTOOD = { en: 'I did not understand that.', id: 'Saya belum paham maksudnya.' };

/** Stores the message, answers it and stores the reply, all as the caller. */
export async function converse(client: SupabaseClient<Database>, request: AssistantRequest) {
  const { companyId: p_company, id, text, language } = request;
  const stored = z
    .object({ exchange })
    .parse(
      await resultOf(client.rpc('add_assistant_message', { p_company, p_id: id, p_text: text })),
    );
  if (stored.exchange.reply) return stored.exchange;
  const p_reply = { text: NOT_UNDERSTOOD[language] };
  return resultOf(client.rpc('add_assistant_reply', { p_company, p_message: id, p_reply }));
}

import { z } from 'zod';
import type { DraftOutcome } from '@domain/assistant/draft';
import { exchange, historyPage } from '@domain/assistant/reply';
import type { AssistantRequest } from '@domain/assistant/request';
import { invoke, rpc, saved } from './call';

const PAGE_SIZE = 10;

export type HistoryPage = Awaited<ReturnType<typeof fetchHistory>>;

/** Newest first. `earlier` is the `before` of the next page. */
export async function fetchHistory(companyId: string, before: string | null = null) {
  const args = { p_company: companyId, p_limit: PAGE_SIZE + 1, p_before: before ?? undefined };
  const found = (await rpc('assistant_history', args, historyPage)).items;
  const items = found.slice(0, PAGE_SIZE);
  return { items, earlier: found.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}

/** Only a message with a file needs this, since the file must have its parent before it goes up. */
export const addMessage = ({ companyId, id, text }: AssistantRequest, recordingMs?: number) =>
  rpc(
    'add_assistant_message',
    { p_company: companyId, p_id: id, p_text: text, p_recording_ms: recordingMs },
    z.object({ exchange }),
  );

export const askAssistant = (request: AssistantRequest) => invoke('assistant', request, exchange);

export const settleDraft = (companyId: string, messageId: string, outcome: DraftOutcome) =>
  rpc('settle_draft', { p_company: companyId, p_message: messageId, p_outcome: outcome }, saved);

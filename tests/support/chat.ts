import { randomUUID } from 'node:crypto';

/** Puts a message with the given reply into a member's history. */
export async function storeExchange(member, text, reply) {
  const [p_company, id] = [member.companyId, randomUUID()];
  await member.call('add_assistant_message', { p_company, p_id: id, p_text: text });
  await member.call('add_assistant_reply', { p_company, p_message: id, p_reply: reply });
}

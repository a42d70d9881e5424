import { z } from 'zod';
import { optionalText } from '../fields.ts';
import { words } from '../notifications.ts';
import { MINUTE } from '../time.ts';

/** The extensions of the documents that the assistant reads. */
export const READABLE_FILES = ['pdf', 'xlsx'];

export const LONGEST_RECORDING = MINUTE;

/** A tool with its arguments, each as a person would type it or as the id of a record. */
export const toolCall = z.object({
  tool: z.string().max(40),
  args: z.record(z.string().max(40), optionalText),
});

export const assistantRequest = z.object({
  companyId: z.guid(),
  /** The message's id, made on the phone. Asking again with it gives the reply that was stored. */
  id: z.guid(),
  language: words.keyof(),
  /** May be empty when a file or a recording was attached to the message beforehand. */
  text: optionalText,
  /** From a choice or a form. The text then only says what was picked. */
  call: toolCall.optional(),
});

export type ToolCall = z.output<typeof toolCall>;
export type AssistantRequest = z.output<typeof assistantRequest>;
export type Language = AssistantRequest['language'];

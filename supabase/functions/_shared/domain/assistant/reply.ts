import { z } from 'zod';
import { attachmentList } from '../attachments.ts';
import { draft, draftOutcome } from './draft.ts';
import { toolCall } from './request.ts';
import { appPath, table } from './table.ts';

/** Picking one sends its label as the text, with its call. */
const choice = z.object({ label: z.string(), call: toolCall });

const anyField = z.object({
  /** The argument of the form's call that it fills. */
  name: z.string(),
  label: z.string(),
  /** What it starts with, as typed: "50.000", "2,5", "2027-01-07", an option's value, or nothing. */
  value: z.string(),
  required: z.boolean(),
});

const field = z.discriminatedUnion('type', [
  anyField.extend({ type: z.enum(['text', 'rupiah', 'quantity', 'day']) }),
  anyField.extend({
    type: z.literal('choice'),
    options: z.array(z.object({ value: z.string(), label: z.string() })),
  }),
]);

/** Submitting it sends its call with the fields' values added, and the reply holds the draft. */
const form = z.object({ title: z.string(), fields: z.array(field), call: toolCall });

export const reply = z.object({
  text: z.string(),
  tables: z.array(table).optional(),
  choices: z.array(choice).optional(),
  /** Beside a draft, it is the form that changes that draft. */
  form: form.optional(),
  draft: draft.optional(),
  /** The screen that has the whole of the answer. */
  link: z.object({ label: z.string(), path: appPath }).optional(),
  /** The calls that it answers, with their periods and names settled. */
  answers: z.array(toolCall).optional(),
});

/** A member's message with its reply, which is null until the assistant has answered. */
export const exchange = z.object({
  id: z.string(),
  at: z.number(),
  text: z.string(),
  file: attachmentList.element.nullable(),
  recordingMs: z.number().nullable(),
  reply: reply.nullable(),
  /** Null while the reply's draft is open, or when it has none. */
  outcome: draftOutcome.nullable(),
});

export const historyPage = z.object({ items: z.array(exchange) });

export type Choice = z.output<typeof choice>;
export type Field = z.output<typeof field>;
export type Form = z.output<typeof form>;
export type Reply = z.output<typeof reply>;
export type Exchange = z.output<typeof exchange>;

import { z } from 'zod';
import { Constants, type Enums } from './database.types.ts';
import { Refusal } from './refusal.ts';

const MOST_BYTES = 10 * 1024 * 1024;
const LONGEST_NAME = 200;

export const MOST_FILES = 10;

/** By extension, as phones disagree on a file's type. The bucket takes the same list. */
export const DOCUMENT_TYPES = new Map([
  ['pdf', 'application/pdf'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['xls', 'application/vnd.ms-excel'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['doc', 'application/msword'],
]);

/** What a phone records, and what a browser does. */
const RECORDING_TYPES = new Map([
  ['m4a', 'audio/mp4'],
  ['webm', 'audio/webm'],
]);

export const extensionOf = (name: string) => /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';

export const contentTypeOf = (name: string) =>
  DOCUMENT_TYPES.get(extensionOf(name)) ?? RECORDING_TYPES.get(extensionOf(name)) ?? 'image/jpeg';

export function checkSize(bytes: number | undefined) {
  if (bytes === 0) throw new Refusal('file_empty');
  if (bytes && bytes > MOST_BYTES) throw new Refusal('file_too_large');
}

/** The name to keep for a document, or a Refusal. A long one keeps its end, which says what it is. */
export function acceptDocument({ name, size }: { name: string; size?: number }) {
  if (!DOCUMENT_TYPES.has(extensionOf(name))) throw new Refusal('file_type');
  checkSize(size);
  return [...name].slice(-LONGEST_NAME).join('');
}

const file = z.object({
  id: z.string(),
  kind: z.enum(Constants.public.Enums.attachment_kind),
  name: z.string(),
  sizeBytes: z.number().optional(),
});

/** A form field: files that were picked and are not stored yet. */
export const pickedFiles = z
  .array(file.extend({ uri: z.string() }))
  .max(MOST_FILES, 'tooManyFiles');

/** What `private.attachments_of` gives. */
export const attachmentList = z.array(
  file.extend({
    path: z.string(),
    at: z.number(),
    by: z.object({ id: z.string(), name: z.string() }),
  }),
);

export type FileFacts = z.output<typeof file>;
export type PickedFile = z.output<typeof pickedFiles>[number];
export type Attachment = z.output<typeof attachmentList>[number];

export interface AttachmentParent {
  type: Enums<'attachment_parent'>;
  id: string;
}

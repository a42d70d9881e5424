import type { SupabaseClient } from '@supabase/supabase-js';
import type { Reply } from '../../_shared/domain/assistant/reply.ts';
import type { Language } from '../../_shared/domain/assistant/request.ts';
import type { Database } from '../../_shared/domain/database.types.ts';
import type { Permission } from '../../_shared/domain/permissions.ts';

/** The member who sent the file. */
export interface Reader {
  client: SupabaseClient<Database>;
  companyId: string;
  companyName: string;
  permissions: Permission[];
  language: Language;
}

/** Each as it would be typed, or empty where the file leaves it in doubt. */
export type BillFields = Record<'party' | 'number' | 'total' | 'date' | 'dueDate', string>;

export interface FileReading {
  reply: Reply;
  /** The start of the file's text, for a model. Empty when the file could not be read. */
  text: string;
  bill?: BillFields;
}

export const LONGEST_TEXT = 12_000;

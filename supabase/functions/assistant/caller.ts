import type { SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { membership } from '../_shared/domain/account.ts';
import type { Language } from '../_shared/domain/assistant/request.ts';
import { Constants, type Database } from '../_shared/domain/database.types.ts';
import { meetsAny, type Permission } from '../_shared/domain/permissions.ts';
import { resultOf } from '../_shared/result.ts';
import type { Directory } from './language/names.ts';

export type Client = SupabaseClient<Database>;
type Functions = Database['public']['Functions'];

export const identity = z.object({
  me: membership
    .pick({ id: true, name: true, role: true })
    .extend({ permissions: z.array(z.enum(Constants.public.Enums.permission)) }),
  company: membership.shape.company.omit({ pingRetentionDays: true }).extend({ today: z.string() }),
});

const entries = z.array(
  z
    .tuple([z.string(), z.string(), z.boolean()])
    .transform(([id, name, isPast]) => ({ id, name, isPast })),
);

const names = z.object({
  person: entries,
  project: entries,
  warehouse: entries,
  productWords: z.array(z.string()),
});

/** The member who is asking. Tools reach the database only through this, and so only as them. */
export function callerOf(
  client: Client,
  { me, company }: z.output<typeof identity>,
  language: Language,
) {
  let directory: Promise<Directory> | undefined;

  async function read<Name extends keyof Functions, T>(
    name: Name,
    args: Omit<Functions[Name]['Args'], 'p_company'>,
    shape: z.ZodType<T>,
  ) {
    const all = { ...args, p_company: company.id } as Functions[Name]['Args'];
    return shape.parse(await resultOf<unknown>(client.rpc(name, all)));
  }

  return {
    client,
    me,
    company,
    today: company.today,
    permissions: me.permissions,
    language,
    t: (en: string, id: string) => ({ en, id })[language],
    /** With no permission named, anybody may. */
    may: (...anyOf: readonly Permission[]) => anyOf.length === 0 || meetsAny(me, anyOf),
    read,
    directory: () => (directory ??= read('assistant_names', {}, names)),
  };
}

export type Caller = ReturnType<typeof callerOf>;

import { FunctionsHttpError } from '@supabase/supabase-js';
import { z } from 'zod';
import type { Database } from '@domain/database.types';
import { Refusal, refusalFromDatabase, Unreachable } from '@domain/refusal';
import { supabase } from './client';
import { nameFormerMembers } from './former-members';

type Functions = Database['public']['Functions'];

/** Writes answer `true`, so that an empty "OK" from a proxy never counts as saved. */
export const saved = z.literal(true);

/** A refusal comes as an answer when the server keeps a record of it, which an error would undo. */
const recordedRefusal = z.object({ refusal: z.string() });

function understood<T>(reply: z.ZodType<T>, data: unknown) {
  const parsed = reply.safeParse(nameFormerMembers(data));
  if (parsed.success) return parsed.data;
  const code = recordedRefusal.safeParse(data).data?.refusal;
  throw code ? new Refusal(code) : new Unreachable(parsed.error.message);
}

/** Calls a SQL function. Throws a Refusal, or Unreachable. */
export async function rpc<Name extends keyof Functions, T>(
  name: Name,
  args: Functions[Name]['Args'],
  reply: z.ZodType<T>,
) {
  const { data, error, status } = await supabase().rpc(name, args).retry(false);
  if (status === 401) {
    // On a phone with a slow clock, the SDK trusts a token that the server knows has expired.
    await supabase().auth.refreshSession();
    throw new Unreachable('The session had expired');
  }
  if (error) throw refusalFromDatabase(error) ?? new Unreachable(error.message);
  return understood(reply, data);
}

/** Calls an Edge Function. Throws a Refusal, or Unreachable. */
export async function invoke<T>(name: string, body: object, reply: z.ZodType<T>) {
  const { data, error } = await supabase().functions.invoke(name, { body });
  if (!error) return understood(reply, data);

  const answer = error instanceof FunctionsHttpError ? await error.context.json() : null;
  throw answer?.refusal ? new Refusal(answer.refusal) : new Unreachable(error.message);
}

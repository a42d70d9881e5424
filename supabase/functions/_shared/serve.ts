import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { corsHeaders } from '@supabase/supabase-js/cors';
import type { z } from 'zod';
import { service } from './clients.ts';
import { Refusal } from './domain/refusal.ts';

const reply = (body: unknown, status = 200) =>
  Response.json(body, { status, headers: corsHeaders });

export function serve(handle: (request: Request) => Promise<unknown>) {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { headers: corsHeaders });
    try {
      return reply(await handle(request));
    } catch (error) {
      if (error instanceof Refusal) {
        return reply({ refusal: error.code }, error.code === 'forbidden' ? 403 : 400);
      }
      console.error(error);
      return reply({}, 500);
    }
  });
}

/** Serves an action of a signed-in user. The gateway alone would let the public key through. */
export function serveAction<Input>(
  schema: z.ZodType<Input>,
  act: (input: Input, userId: string) => Promise<unknown>,
) {
  serve(async (request) => {
    const token = request.headers.get('authorization')?.replace(/^Bearer /, '');
    const { data, error } = await service.auth.getUser(token);
    if (isAuthRetryableFetchError(error)) throw error;
    if (!data.user) throw new Refusal('forbidden');

    const input = schema.safeParse(await request.json().catch(() => null));
    if (!input.success) throw new Refusal('invalid');
    return act(input.data, data.user.id);
  });
}

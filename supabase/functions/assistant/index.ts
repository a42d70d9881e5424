import { clientOf } from '../_shared/clients.ts';
import { assistantRequest } from '../_shared/domain/assistant/request.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { serve } from '../_shared/serve.ts';
import { converse } from './converse.ts';
import { serversFrom } from './servers/http.ts';

const servers = serversFrom((name) => Deno.env.get(name));

// The database verifies the caller's token and permission, in the first call that `converse` makes.
serve(async (request) => {
  const input = assistantRequest.safeParse(await request.json().catch(() => null));
  if (!input.success) throw new Refusal('invalid');
  return converse(clientOf(request), input.data, servers);
});

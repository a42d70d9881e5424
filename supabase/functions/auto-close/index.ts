import { clientWithKey } from '../_shared/clients.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { serve } from '../_shared/serve.ts';

// Runs with the caller's own key, so only a secret key gets past the database's grant.
serve(async (request) => {
  const key = request.headers.get('apikey');
  if (!key) throw new Refusal('forbidden');

  const { data, error, status } = await clientWithKey(key).rpc('auto_close_shifts');
  if (status === 401 || status === 403) throw new Refusal('forbidden');
  if (error) throw new Error(error.message);
  return { closed: data };
});

import { Unreachable } from '@domain/refusal';
import { SECOND } from '@domain/time';
import { fetchWithProgress } from './upload-progress';

const PATIENCE = 12 * SECOND;
const FUNCTION_PATIENCE = 30 * SECOND;
/** An upload also gets time for its size, at the pace of a weak 2G signal. */
const SLOWEST_BYTES_A_MS = 4;

function patienceFor(url: string, body: RequestInit['body']) {
  if (url.includes('/functions/v1/')) return FUNCTION_PATIENCE;
  const bytes = typeof body === 'string' ? body.length : ((body as ArrayBuffer)?.byteLength ?? 0);
  return PATIENCE + bytes / SLOWEST_BYTES_A_MS;
}

/** A fetch that turns everything but a real answer to a signed-in request into "unreachable". */
export function guardedFetch(publishableKey: string): typeof fetch {
  return async (input, init) => {
    const url = String(input);
    const token = new Headers(init?.headers).get('authorization')?.replace(/^Bearer /, '');
    // After a failed refresh the SDK falls back to the public key, which would look like a refusal.
    if (!url.includes('/auth/v1/') && (token ?? publishableKey) === publishableKey) {
      throw new Unreachable('The session could not be refreshed');
    }

    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), patienceFor(url, init?.body));
    try {
      const response = await fetchWithProgress(url, { ...init, signal: abort.signal });
      const { status, headers } = response;
      if (status === 204) return response;
      // A Wi-Fi login page. Auth would take one with a 4xx status for a revoked session.
      if (!headers.get('content-type')?.includes('json')) throw new Unreachable('Not our server');
      // Read here, so that the timeout also covers a reply that stalls halfway.
      return new Response(await response.text(), { status, headers });
    } finally {
      clearTimeout(timer);
    }
  };
}

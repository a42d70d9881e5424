import type { z } from 'zod';
import { Unreachable } from '../../_shared/domain/refusal.ts';

const MOST_BYTES = 256 * 1024;

export interface Server {
  /** Up to and including `/v1`. */
  url: string;
  model: string;
  key?: string;
}

export interface Servers {
  model?: Server;
  speech?: Server;
}

/** The servers that the function's secrets name. There is no default. */
export function serversFrom(secret: (name: string) => string | undefined): Servers {
  function server(prefix: string) {
    const url = secret(`${prefix}_URL`)?.trim().replace(/\/+$/, '');
    return url
      ? { url, model: secret(`${prefix}_NAME`) ?? '', key: secret(`${prefix}_KEY`) }
      : undefined;
  }
  return { model: server('ASSISTANT_MODEL'), speech: server('ASSISTANT_SPEECH') };
}

function capped() {
  let bytes = 0;
  return new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      bytes += chunk.length;
      if (bytes > MOST_BYTES) throw new Error('The answer is too long');
      stream.enqueue(chunk);
    },
  });
}

/** Throws Unreachable for anything but an answer of the right shape in time. */
export async function post<T>(
  { url, key }: Server,
  path: string,
  body: FormData | object,
  shape: z.ZodType<T>,
  signal: AbortSignal,
) {
  const isForm = body instanceof FormData;
  try {
    const response = await fetch(url + path, {
      method: 'POST',
      headers: {
        ...(key && { authorization: `Bearer ${key}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
      // What a member said goes to the named server and no further.
      redirect: 'error',
      signal,
    });
    const text = await new Response(response.body?.pipeThrough(capped())).text();
    if (!response.ok) throw new Error(`Status ${response.status}`);
    return shape.parse(JSON.parse(text));
  } catch (cause) {
    throw new Unreachable(`No usable answer from ${path}`, { cause });
  }
}

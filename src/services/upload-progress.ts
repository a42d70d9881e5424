/** Who wants to know what share of a request's body has left the phone. */
export const progressWatchers = new WeakMap<object, (share: number) => void>();

/** Fetch cannot tell how far an upload has come, so a watched body goes by XMLHttpRequest. */
export function fetchWithProgress(url: string, init: RequestInit) {
  const onProgress = progressWatchers.get(init.body as object);
  if (!onProgress) return fetch(url, init);

  return new Promise<Response>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(init.method ?? 'POST', url);
    new Headers(init.headers).forEach((value, name) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress(loaded / total);
    request.onload = () => {
      const headers = { 'content-type': request.getResponseHeader('content-type') ?? '' };
      resolve(new Response(request.responseText || null, { status: request.status, headers }));
    };
    request.onerror = request.onabort = () => reject(new TypeError('The upload broke off'));
    init.signal?.addEventListener('abort', () => request.abort());
    request.send(init.body as ArrayBuffer);
  });
}

import type { HttpTransport } from '../transports';

interface StreamingResponse {
  status: number;
  headers: { forEach(callback: (value: string, name: string) => void): void };
  body: ReadableStream<Uint8Array> | null;
}

interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  redirect: 'manual';
  credentials: 'omit';
}

export type StreamingFetch = (url: string, options: FetchOptions) => Promise<StreamingResponse>;

const REQUIRED_HEADERS = {
  // OkHttp resends any request, a reboot included, when a pooled connection drops.
  Connection: 'close',
  // expo/fetch does not forward the `cache` option.
  'Cache-Control': 'no-cache, no-store',
};

/** `fetch` is expo/fetch on the phone, and Node's in the probe and the tests. */
export function createHttpTransport(fetch: StreamingFetch): HttpTransport {
  return {
    async send(request) {
      const response = await fetch(`http://${request.host}:${request.port}${request.path}`, {
        method: request.method,
        headers: { ...request.headers, ...REQUIRED_HEADERS },
        body: request.body,
        signal: request.signal,
        redirect: 'manual',
        credentials: 'omit',
      });

      // `text()` buffers without a limit, so the caller counts the chunks instead.
      const reader = response.body?.getReader();
      while (reader) {
        const chunk = await reader.read();
        if (chunk.done) break;
        request.onData(chunk.value);
      }

      const headers: Record<string, string> = {};
      response.headers.forEach((value, name) => {
        headers[name.toLowerCase()] = value;
      });
      return { status: response.status, headers };
    },
  };
}

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH';

interface StreamedRequest {
  host: string;
  port: number;
  /** Aborting releases the socket. The caller ignores how the promise settles afterwards. */
  signal: AbortSignal;
  onData(chunk: Uint8Array): void;
}

export interface HttpTransportRequest extends StreamedRequest {
  method: HttpMethod;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponseHead {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string>;
}

/** Timeouts, size limits, host validation and queueing are in `api/transport`, not here. */
export interface HttpTransport {
  /** Resolves after the last chunk of the body. Follows no redirect and stores no cookie. */
  send(request: HttpTransportRequest): Promise<HttpResponseHead>;
}

export interface TcpTransportRequest extends StreamedRequest {
  payload: string;
  connectTimeoutMs: number;
  onConnect(): void;
}

export interface TcpTransport {
  /** Opens one socket, writes `payload` once, and resolves when the peer closes. */
  send(request: TcpTransportRequest): Promise<void>;
}

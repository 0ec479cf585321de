import axios, { type AxiosAdapter } from 'axios';
import type {
  HttpMethod,
  SwitchEndpoint,
  SwitchRequest,
  SwitchResponse,
  SwitchTransport,
  TrustPolicy,
} from './SwitchTransport';
import { READ_TIMEOUT_MS, WRITE_TIMEOUT_MS } from './timeouts';

export interface HttpRequest {
  method: HttpMethod;
  path: string;
  headers?: Record<string, string>;
  body?: string;
  /** Defaults to READ_TIMEOUT_MS for a read and WRITE_TIMEOUT_MS otherwise. */
  timeoutMs?: number;
}

export interface SwitchHttpClient {
  sendRequest(request: HttpRequest): Promise<SwitchResponse>;
}

export interface SwitchHttpClientOptions {
  transport: SwitchTransport;
  endpoint: SwitchEndpoint;
  trustPolicy: TrustPolicy;
  /** Supplied by the protocol, because NX-API reads and writes are both `POST /ins`. */
  isReadRequest(request: HttpRequest): boolean;
  /** Called before every request that is not a read; throws a SwitchError to block it. */
  assertWriteAllowed(): void;
  /** Cancels reads. A write is never cancelled, because its outcome would be unknown. */
  signal?: AbortSignal;
}

/** The only path from a driver to the transport, so the write guard cannot be bypassed. */
export function createSwitchHttpClient(options: SwitchHttpClientOptions): SwitchHttpClient {
  const axiosInstance = axios.create({
    adapter: createTransportAdapter(options),
    // Bodies stay text: RESTCONF depends on member order, and JSON.parse rounds 64-bit counters.
    transformRequest: [],
    transformResponse: [],
  });

  return {
    async sendRequest(request) {
      const isRead = options.isReadRequest(request);
      if (!isRead) options.assertWriteAllowed();
      const response = await axiosInstance.request<SwitchResponse>({
        method: request.method,
        url: request.path,
        // Without `false`, axios labels a POST that has no body as a form.
        headers: { 'content-type': false, ...request.headers },
        data: request.body,
        timeout: request.timeoutMs ?? (isRead ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS),
        // axios's own `signal` would replace the transport's typed error with a CanceledError.
        fetchOptions: { isRead, signal: isRead ? options.signal : undefined },
      });
      return response.data;
    },
  };
}

function createTransportAdapter({ transport, endpoint, trustPolicy }: SwitchHttpClientOptions): AxiosAdapter {
  return async (config) => {
    const headerEntries = Object.entries(config.headers.toJSON(true));
    const response = await transport.sendRequest({
      endpoint,
      trustPolicy,
      method: config.method?.toUpperCase() as HttpMethod,
      path: config.url ?? '/',
      headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)])),
      body: config.data as string | undefined,
      timeoutMs: config.timeout ?? READ_TIMEOUT_MS,
      ...(config.fetchOptions as Pick<SwitchRequest, 'isRead' | 'signal'>),
    });
    return { data: response, status: response.status, statusText: '', headers: response.headers, config };
  };
}

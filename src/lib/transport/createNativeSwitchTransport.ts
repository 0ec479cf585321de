import { z } from 'zod';
import type { NativeRequest, SwitchTransportModule } from '../../../modules/switch-transport';
import { hasErrorKind, SwitchError, TRANSPORT_ERROR_KINDS } from '../model/switchError';
import { decodeCertificate } from './decodeCertificate';
import type { SwitchEndpoint, SwitchRequest, SwitchResponse, SwitchTransport } from './SwitchTransport';

const nativeErrorSchema = z.object({
  code: z.enum([...TRANSPORT_ERROR_KINDS, 'responseTooLarge']),
  message: z.string(),
});

/** Shared by every transport, because they all call one native module. */
let nextRequestId = 1;

export function createNativeSwitchTransport(nativeModule: SwitchTransportModule): SwitchTransport {
  /** The deadline is enforced here: iOS times only idle periods, and Android cannot interrupt a name lookup. */
  function runNativeCall<Result>(
    { timeoutMs, signal }: Pick<SwitchRequest, 'timeoutMs' | 'signal'>,
    startCall: (requestId: number) => Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (signal?.aborted) throw createCancellationError();
      const requestId = nextRequestId++;
      const result = startCall(requestId);
      const timer = setTimeout(
        () => abortCall(new SwitchError('timeout', `No complete response within ${timeoutMs} ms`)),
        timeoutMs,
      );

      function handleAbortSignal() {
        abortCall(createCancellationError());
      }
      function removeTriggers() {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbortSignal);
      }
      function abortCall(error: SwitchError) {
        removeTriggers();
        reject(error);
        void nativeModule.cancelRequest(requestId);
      }

      signal?.addEventListener('abort', handleAbortSignal);
      result.finally(removeTriggers).then(resolve, (error: unknown) => reject(convertNativeError(error)));
    });
  }

  function sendOnce(request: SwitchRequest, connection: 'pooled' | 'new'): Promise<SwitchResponse> {
    const nativeRequest = buildNativeRequest(request, connection === 'pooled');
    return runNativeCall(request, (requestId) => nativeModule.sendRequest(requestId, nativeRequest));
  }

  return {
    // A switch may have closed a pooled connection while it was idle, which looks like a lost reply.
    // A read is then sent again. A write cannot be, so it never uses a pooled connection.
    async sendRequest(request) {
      if (!request.isRead) return sendOnce(request, 'new');
      const deadline = Date.now() + request.timeoutMs;
      try {
        return await sendOnce(request, 'pooled');
      } catch (error) {
        const remainingMs = deadline - Date.now();
        if (!hasErrorKind(error, 'connectionLost') || remainingMs <= 0) throw error;
        return sendOnce({ ...request, timeoutMs: remainingMs }, 'new');
      }
    },

    async fetchCertificate(request) {
      const base64Der = await runNativeCall(request, (requestId) =>
        nativeModule.fetchCertificate(requestId, formatUrl(request.endpoint, '/'), request.timeoutMs),
      );
      return decodeCertificate(base64Der);
    },
  };
}

function buildNativeRequest(request: SwitchRequest, canReuseConnection: boolean): NativeRequest {
  const { trustPolicy } = request;
  return {
    url: formatUrl(request.endpoint, request.path),
    method: request.method,
    headers: request.headers,
    body: request.body ?? null,
    trustMode: trustPolicy.mode,
    fingerprint: trustPolicy.mode === 'pinned' ? trustPolicy.fingerprint : null,
    timeoutMs: request.timeoutMs,
    canReuseConnection,
  };
}

/** Refuses a host or path that would change the URL's authority, and with it who gets the credential. */
function formatUrl({ host, port }: SwitchEndpoint, path: string): string {
  if (!/^[\w.:-]+$/.test(host)) {
    throw new SwitchError('nameLookup', `host must be a host name or an IP address; received "${host}"`);
  }
  if (!path.startsWith('/')) throw new SwitchError('unsafeText', 'path must start with "/"');
  return `https://${host.includes(':') ? `[${host}]` : host}:${port}${path}`;
}

function createCancellationError(): SwitchError {
  return new SwitchError('cancelled', 'The request was cancelled by its signal');
}

function convertNativeError(error: unknown): SwitchError {
  const nativeError = nativeErrorSchema.safeParse(error).data;
  // connectionLost is the kind that does not claim that the request went unsent.
  return nativeError
    ? new SwitchError(nativeError.code, nativeError.message)
    : new SwitchError('connectionLost', 'The native transport failed without a known error code');
}

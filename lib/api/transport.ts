import createClient, { type Client } from 'openapi-fetch';

import { RequestError } from '@/lib/api/errors';
import type { paths } from '@/lib/api/schema';
import type { ErrorBody } from '@/lib/api/types';

export const REQUEST_TIMEOUT_MS = 15_000;

interface CallResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

export type ApiCall<Result extends CallResult> = (http: Client<paths>) => Promise<Result>;
type ResponseData<Result extends CallResult> = Extract<Result, { error?: never }>['data'] & {};

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Sends requests without a session. `ApiClient` adds the signed-in agent's token. */
export interface Transport {
  /** Resolves to the response body, or rejects with a `RequestError`. */
  request<Result extends CallResult>(
    call: ApiCall<Result>,
    options?: RequestOptions & { accessToken?: string },
  ): Promise<ResponseData<Result>>;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' && body !== null && 'errorCode' in body && typeof body.errorCode === 'string'
  );
}

function getResponseData({ data, error, response }: CallResult): unknown {
  if (response.ok && (data !== undefined || response.status === 204)) return data;
  if (isErrorBody(error)) throw new RequestError('api', response.status, error);
  throw new RequestError('invalidResponse', response.status);
}

function throwNetworkError(error: unknown): never {
  const isMalformedJson = (error as Error | null)?.name === 'SyntaxError';
  throw new RequestError(isMalformedJson ? 'invalidResponse' : 'offline');
}

export function createTransport(apiUrl: string, fetchAdapter: typeof fetch): Transport {
  return {
    async request<Result extends CallResult>(
      call: ApiCall<Result>,
      { timeoutMs = REQUEST_TIMEOUT_MS, signal, accessToken }: Parameters<Transport['request']>[1] = {},
    ) {
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      if (signal?.aborted) abortRequest();
      signal?.addEventListener('abort', abortRequest);

      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise<never>((_, reject) => {
        timer = setTimeout(() => {
          reject(new RequestError('timeout'));
          abortRequest();
        }, timeoutMs);
      });

      const http = createClient<paths>({
        baseUrl: apiUrl,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        fetch: (request) => fetchAdapter(request, { signal: controller.signal }),
      });

      try {
        const result = await Promise.race([call(http).catch(throwNetworkError), timeout]);
        return getResponseData(result) as ResponseData<Result>;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}

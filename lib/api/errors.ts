import type { ErrorBody, ErrorCode } from '@/lib/api/types';

/**
 * - `offline`: the request failed without a response.
 * - `timeout`: no complete response arrived in time; the server may have processed the request.
 * - `invalidResponse`: the response is not the API's, such as a captive portal's or a proxy's page.
 * - `api`: the API answered with an error body.
 * - `signedOut`: the session ended before or during the request.
 */
export type RequestErrorKind = 'offline' | 'timeout' | 'invalidResponse' | 'api' | 'signedOut';

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly errorCode: ErrorCode | null;
  readonly fieldErrors: NonNullable<ErrorBody['fieldErrors']>;

  constructor(
    readonly kind: RequestErrorKind,
    readonly status: number | null = null,
    readonly body: ErrorBody | null = null,
  ) {
    super(`Request failed with kind=${kind}, status=${status}, errorCode=${body?.errorCode ?? null}`);
    this.errorCode = body?.errorCode ?? null;
    this.fieldErrors = body?.fieldErrors ?? [];
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && ['offline', 'timeout', 'invalidResponse'].includes(error.kind);
}

export function hasErrorCode(error: unknown, errorCode: ErrorCode): error is RequestError {
  return error instanceof RequestError && error.errorCode === errorCode;
}

/** A 401 from anything other than the API, such as a proxy, says nothing about the session. */
export function isUnauthorisedError(error: unknown): boolean {
  return error instanceof RequestError && error.kind === 'api' && error.status === 401;
}

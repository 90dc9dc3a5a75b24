import type { ErrorCode } from '@/lib/api/types';

export interface RecordedRequest {
  method: string;
  path: string;
  /** The values of the `{name}` segments of the matching key. */
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** Parsed JSON, or the raw text of any other body. Its type depends on the route. */
  body: any;
}

class StubResponse {
  constructor(
    readonly status: number,
    readonly text: string | null,
  ) {}
}

type StubHandler = (request: RecordedRequest) => unknown;
/** A JSON body, a `respondWith…` result, or a function that returns one. Throw for a network failure. */
export type Stub = StubHandler | object;
export type Stubs = Record<string, Stub>;

export function respondWith(status: number, body?: unknown): StubResponse {
  return new StubResponse(status, body === undefined ? null : JSON.stringify(body));
}

export function respondWithError(status: number, errorCode: ErrorCode, extras: object = {}): StubResponse {
  return respondWith(status, { errorCode, message: `Stubbed errorCode=${errorCode}`, ...extras });
}

/** A captive portal's or a proxy's page. */
export function respondWithHtml(status: number): StubResponse {
  return new StubResponse(status, '<!doctype html><title>Wi-Fi sign-in</title>');
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

function matchKey(key: string, { method, path }: Pick<RecordedRequest, 'method' | 'path'>) {
  const match = new RegExp(`^${key.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

async function readBody(request: Request): Promise<unknown> {
  const text = await request.text();
  return request.headers.get('Content-Type') === 'application/json' ? JSON.parse(text) : text || undefined;
}

/** Answers requests by keys such as `GET /customers/{id}`. An exact path wins over a pattern. */
export class HttpStub {
  requests: RecordedRequest[] = [];
  private readonly stubs = new Map<string, Stub>();

  stub(key: string, stub: Stub): void {
    this.stubs.delete(key);
    this.stubs.set(key, stub);
  }

  stubAll(stubs: Stubs): void {
    Object.entries(stubs).forEach(([key, stub]) => this.stub(key, stub));
  }

  getRequests(key: string): RecordedRequest[] {
    return this.requests.filter((request) => matchKey(key, request));
  }

  fetch: typeof fetch = async (input) => {
    const request = input as Request;
    const url = new URL(request.url);
    const route = { method: request.method, path: url.pathname };
    const exactKey = `${route.method} ${route.path}`;
    const key = this.stubs.has(exactKey)
      ? exactKey
      : [...this.stubs.keys()].findLast((key) => matchKey(key, route));
    const stub = key ? this.stubs.get(key) : respondWithError(404, 'not_found');

    const recorded: RecordedRequest = {
      ...route,
      params: (key && matchKey(key, route)) || {},
      query: Object.fromEntries(url.searchParams),
      headers: Object.fromEntries(request.headers),
      body: await readBody(request),
    };
    this.requests.push(recorded);

    const result = typeof stub === 'function' ? await stub(recorded) : stub;
    const { status, text } =
      result instanceof StubResponse ? result : respondWith(result ? 200 : 204, result);
    return new Response(text, { status });
  };
}

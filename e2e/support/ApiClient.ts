import type { DevServer } from './DevServer';
import type { Login } from './logins';

/** Calls the API as one signed-in user, to arrange state and to assert on what the server stored. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    readonly accessToken?: string,
  ) {}

  static async signIn(server: DevServer, { email, password }: Login): Promise<ApiClient> {
    const anonymousClient = new ApiClient(server.url);
    let challengeId = '';
    const code = await server.receiveCode(email, async () => {
      ({ challengeId } = await anonymousClient.post('/auth/login', { email, password }));
    });
    const { accessToken } = await anonymousClient.post('/auth/verify', { challengeId, code });
    return new ApiClient(server.url, accessToken);
  }

  /** Resolves to the parsed body, and rejects on a status other than 2xx. */
  get(path: string, query: Record<string, string> = {}) {
    const search = new URLSearchParams(query).toString();
    return this.requestJson('GET', search ? `${path}?${search}` : path);
  }

  /** Resolves to the parsed body, and rejects on a status other than 2xx. */
  post(path: string, body?: object) {
    return this.requestJson('POST', path, body);
  }

  async createPinProof(pin: string): Promise<string> {
    return (await this.post('/auth/pin/verify', { pin })).pinProof;
  }

  /** Resolves to the response whatever its status. `body` is JSON, or `FormData` for an upload. */
  send(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers(this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : {});
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('Content-Type', 'application/json');
    return fetch(this.baseUrl + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
  }

  private async requestJson(method: string, path: string, body?: object) {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} responded with status ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}

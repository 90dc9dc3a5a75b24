import { isUnauthorisedError, RequestError } from '@/lib/api/errors';
import type { Transport } from '@/lib/api/transport';

export interface ApiClient extends Transport {
  /** Resolves to a token that is valid for at least a few more minutes. */
  getAccessToken(): Promise<string>;
}

interface Authenticator {
  getSessionId(): string | null;
  getAccessToken(): Promise<string>;
  signOut(reason: 'sessionExpired'): Promise<void>;
}

/** Sends requests as the signed-in agent, and discards any result that outlives the session. */
export function createApiClient(transport: Transport, session: Authenticator): ApiClient {
  return {
    getAccessToken: session.getAccessToken,

    async request(call, options) {
      const sessionId = session.getSessionId();
      const isSessionActive = () => session.getSessionId() === sessionId;
      const accessToken = await session.getAccessToken();

      try {
        const data = await transport.request(call, { ...options, accessToken });
        if (isSessionActive()) return data;
      } catch (error) {
        if (isSessionActive()) {
          if (!isUnauthorisedError(error)) throw error;
          void session.signOut('sessionExpired');
        }
      }
      throw new RequestError('signedOut');
    },
  };
}

/** The routes that only the dev server has. Used by the control panel and the Playwright tests. */

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Faults {
  mode: 'none' | 'delay' | 'refuse' | 'drop_request' | 'drop_response';
  delayMs?: number;
  pathPrefix?: string;
  method?: string;
  count?: number;
}

async function sendRequest(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  return response;
}

/** Returns the messages for `recipient`, or for everyone, newest first. */
export async function listInboxMessages(apiUrl: string, recipient?: string): Promise<InboxMessage[]> {
  const query = recipient ? `?${new URLSearchParams({ to: recipient })}` : '';
  return (await sendRequest(`${apiUrl}/dev/inbox${query}`)).json();
}

export function findOneTimeCode(message: InboxMessage): string | undefined {
  return /\b\d{6}\b/.exec(message.text)?.[0];
}

export async function getFaults(apiUrl: string): Promise<Faults> {
  return (await sendRequest(`${apiUrl}/dev/faults`)).json();
}

export async function putFaults(apiUrl: string, faults: Faults): Promise<void> {
  await sendRequest(`${apiUrl}/dev/faults`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(faults),
  });
}

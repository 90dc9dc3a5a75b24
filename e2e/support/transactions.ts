import { randomUUID } from 'node:crypto';

import type { CustomerSummary, StoredTransaction } from '@/lib/api/types';
import { signCollection } from '@/lib/queue/signature';

import type { ApiClient } from './ApiClient';

/** The session id is the subject of the access token. */
function getSessionId({ accessToken = '' }: ApiClient): string {
  const [, claims = ''] = accessToken.split('.');
  return JSON.parse(Buffer.from(claims, 'base64url').toString()).sub;
}

async function findFirstAccount(api: ApiClient, customerName: string) {
  const { items }: { items: CustomerSummary[] } = await api.get('/customers', { q: customerName });
  const account = items[0]?.accounts[0];
  if (!account) throw new Error(`no seeded customer with an account matches customerName=${customerName}`);
  return account;
}

/** Enrols a new device of the signed-in agent, and posts a collection from it. */
export async function postCollection(
  api: ApiClient,
  { pin, customerName, amountMinor }: { pin: string; customerName: string; amountMinor: number },
): Promise<StoredTransaction> {
  const { enrolment } = await api.post('/auth/pin/verify', { pin, enrol: true });
  const fields = {
    id: randomUUID(),
    enrolmentId: enrolment.id,
    sessionId: getSessionId(api),
    accountId: (await findFirstAccount(api, customerName)).id,
    amountMinor,
    createdAt: new Date().toISOString(),
  };
  const signature = signCollection(enrolment.signingKey, fields);
  return api.post('/transactions', { ...fields, type: 'collection', signature });
}

export async function postTransfer(
  api: ApiClient,
  transfer: { pin: string; fromName: string; toName: string; amountMinor: number },
): Promise<StoredTransaction> {
  return api.post('/transactions', {
    type: 'transfer',
    id: randomUUID(),
    fromAccount: (await findFirstAccount(api, transfer.fromName)).accountNumber,
    toAccount: (await findFirstAccount(api, transfer.toName)).accountNumber,
    amountMinor: transfer.amountMinor,
    pinProof: await api.createPinProof(transfer.pin),
  });
}

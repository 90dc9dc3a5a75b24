import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import type { CollectionRequest } from '@/lib/api/types';

export type SignedFields = Pick<
  CollectionRequest,
  'id' | 'enrolmentId' | 'sessionId' | 'accountId' | 'amountMinor' | 'createdAt' | 'originalTransactionId'
>;

export function signCollection(signingKey: string, fields: SignedFields): string {
  const message = [
    'v1',
    fields.id,
    fields.enrolmentId,
    fields.sessionId,
    fields.accountId,
    fields.amountMinor,
    Date.parse(fields.createdAt),
    fields.originalTransactionId ?? '',
  ].join('|');
  return hex.encode(hmac(sha256, hex.decode(signingKey), utf8ToBytes(message)));
}

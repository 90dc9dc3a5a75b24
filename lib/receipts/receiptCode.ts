import { base64urlnopad, hex } from '@scure/base';

import type { SignedFields } from '@/lib/queue/signature';

const FORMAT_VERSION_HEX = '01';
const INTEGER_BYTE_COUNT = 6;

const encodeUuid = (uuid: string): string => uuid.replaceAll('-', '');
const encodeInteger = (value: number): string => value.toString(16).padStart(INTEGER_BYTE_COUNT * 2, '0');

/** Packs the whole signed collection, so that the receipt alone is enough to record it. */
export function createReceiptCode(collection: SignedFields & { signature: string }): string {
  const fields = [
    FORMAT_VERSION_HEX,
    encodeUuid(collection.id),
    encodeUuid(collection.enrolmentId),
    encodeUuid(collection.sessionId),
    encodeUuid(collection.accountId),
    encodeInteger(collection.amountMinor),
    encodeInteger(Date.parse(collection.createdAt)),
    collection.signature,
    encodeUuid(collection.originalTransactionId ?? ''),
  ];
  return base64urlnopad.encode(hex.decode(fields.join('')));
}

export function getReceiptUrl(apiUrl: string, receiptCode: string): string {
  return `${apiUrl}/r/${receiptCode}`;
}

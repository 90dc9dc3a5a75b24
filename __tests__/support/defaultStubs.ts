import type { CollectionRequest, CustomerSummary, Profile, Schemas } from '@/lib/api/types';
import { getBusinessDate } from '@/lib/dates';

import {
  createBranding,
  createCashPosition,
  createId,
  createTotals,
  TEST_PIN,
  TEST_TIME_ZONE,
} from './factories';
import { type RecordedRequest, respondWith, respondWithError, type Stubs } from './httpStub';

export const TEST_SIGNING_KEY = '0b'.repeat(32);
export const EMPTY_PAGE = { items: [], nextCursor: null };

export function createSessionGrant(agent: Profile, overrides: Partial<Schemas['SessionGrant']> = {}) {
  return {
    accessToken: 'test-access-token',
    refreshToken: 'test-refresh-token',
    expiresInSeconds: 900,
    sessionId: createId(),
    serverTime: new Date().toISOString(),
    agent,
    ...overrides,
  };
}

/** The fields of a stored collection that the server decides. The app supplies the rest from its queue. */
export function createOutcome(
  { id, amountMinor, createdAt }: CollectionRequest,
  overrides: Partial<Schemas['CollectionOutcome']> = {},
): Schemas['CollectionOutcome'] {
  const businessDate = getBusinessDate(createdAt, TEST_TIME_ZONE);
  const outcome = { id, amountMinor, createdAt, businessDate, postedAt: createdAt, failureReason: null };
  return { ...outcome, status: 'posted', ...overrides };
}

export function acceptCollection({ body }: RecordedRequest) {
  return respondWith(201, createOutcome(body));
}

export function acceptBatch({ body }: RecordedRequest) {
  const requests: CollectionRequest[] = body.items;
  return {
    items: requests.map((item) => ({ id: item.id, transaction: createOutcome(item), errorCode: null })),
  };
}

export function createDefaultStubs(agent: Profile, customers: CustomerSummary[] = []): Stubs {
  const createEnrolment = (pinVersion: number) => ({
    id: createId(),
    signingKey: TEST_SIGNING_KEY,
    pinVersion,
  });

  return {
    'GET /branding': createBranding(),
    'POST /auth/login': () => ({ challengeId: createId() }),
    'POST /auth/resend': respondWith(204),
    'POST /auth/verify': () => createSessionGrant(agent),
    'POST /auth/refresh': { accessToken: 'test-refreshed-token', expiresInSeconds: 900 },
    'POST /auth/logout': respondWith(204),
    'GET /auth/me': agent,
    'POST /auth/password': respondWith(204),
    'POST /auth/pin': () => createEnrolment(agent.pinVersion + 1),
    'POST /auth/pin/change': () => createEnrolment(agent.pinVersion + 1),
    'POST /auth/pin/verify': ({ body }: RecordedRequest) =>
      body.pin === TEST_PIN
        ? { pinProof: 'test-pin-proof', enrolment: body.enrol ? createEnrolment(agent.pinVersion) : null }
        : respondWithError(403, 'wrong_pin', { attemptsLeft: 4 }),
    'PUT /auth/pin/failures': respondWith(204),
    'GET /customers': EMPTY_PAGE,
    'GET /customers/cache': { items: customers, recentCount: customers.length },
    'GET /transactions': EMPTY_PAGE,
    'GET /transactions/summary': { count: 0, amountMinor: 0 },
    'GET /transactions/totals': () => createTotals(),
    'GET /cash': createCashPosition({ agentId: agent.id }),
    'GET /cash/agents': EMPTY_PAGE,
    'POST /transactions': acceptCollection,
    'POST /transactions/batch': acceptBatch,
  };
}

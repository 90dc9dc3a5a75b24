import type {
  AccountSummary,
  CustomerSummary,
  Profile,
  Schemas,
  ServerTotals,
  Transaction,
} from '@/lib/api/types';
import { getBusinessDate } from '@/lib/dates';
import type { CollectionInput } from '@/lib/queue/collectionService';

export const TEST_PIN = '482913';
export const TEST_TIME_ZONE = 'Africa/Nairobi';
const DEFAULT_AGENT_ID = 'a0000000-0000-4000-8000-000000000001';

let sequenceNumber = 0;

export function createId(): string {
  sequenceNumber += 1;
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function createBranding(overrides: Partial<Schemas['Branding']> = {}): Schemas['Branding'] {
  return {
    bankName: 'Acacia Bank',
    logoUrl: null,
    primaryColor: '#0B5D4B',
    currency: 'KES',
    minorUnits: 2,
    timeZone: TEST_TIME_ZONE,
    ...overrides,
  };
}

/** Has the same id on every call, which is also the `agentId` of `createTransaction`. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: DEFAULT_AGENT_ID,
    name: 'Amina Otieno',
    email: 'agent@bank.test',
    role: 'agent',
    branchId: 'b0000000-0000-4000-8000-000000000001',
    branchName: 'Market Street',
    approvalLimitMinor: 0,
    transactionLimitMinor: 50_000_000,
    dailyCollectionLimitMinor: 200_000_000,
    dailyTransferLimitMinor: 200_000_000,
    hasPin: true,
    pinVersion: 1,
    ...overrides,
  };
}

export function createAccount(overrides: Partial<AccountSummary> = {}): AccountSummary {
  const id = createId();
  return { id, accountNumber: `10${id.slice(-8)}`, product: 'savings', status: 'active', ...overrides };
}

export function createCustomer(overrides: Partial<CustomerSummary> = {}): CustomerSummary {
  return {
    id: createId(),
    fullName: 'Grace Wanjiku',
    phone: '254711222333',
    idNumber: '23456789',
    accounts: [createAccount()],
    ...overrides,
  };
}

export function createTransaction(overrides: Partial<Transaction> = {}): Transaction {
  const createdAt = overrides.createdAt ?? new Date().toISOString();
  return {
    id: createId(),
    type: 'collection',
    status: 'posted',
    failureReason: null,
    customerId: createId(),
    customerName: 'Grace Wanjiku',
    accountId: createId(),
    fromAccount: null,
    toAccount: '1000004821',
    toCustomerName: 'Grace Wanjiku',
    amountMinor: 15_000,
    reference: null,
    lat: null,
    lng: null,
    agentId: DEFAULT_AGENT_ID,
    agentName: 'Amina Otieno',
    createdAt,
    postedAt: createdAt,
    reversedAt: null,
    businessDate: getBusinessDate(createdAt, TEST_TIME_ZONE),
    originalTransactionId: null,
    receiptCode: 'AgAAAAAAAEAAgAAAAAAAAAE',
    ...overrides,
  };
}

export function createTotals(overrides: Partial<ServerTotals> = {}): ServerTotals {
  return {
    businessDate: getBusinessDate(Date.now(), TEST_TIME_ZONE),
    collectionAmountMinor: 0,
    collectionCount: 0,
    transferAmountMinor: 0,
    transactionIds: [],
    ...overrides,
  };
}

export function createCashPosition(
  overrides: Partial<Schemas['CashPosition']> = {},
): Schemas['CashPosition'] {
  const { id, name, branchId, branchName } = createProfile();
  return {
    agentId: id,
    agentName: name,
    isActive: true,
    branchId,
    branchName,
    cashOnHandMinor: 0,
    heldSince: null,
    owedToCustomersMinor: 0,
    openHandoverId: null,
    owedCollections: [],
    storedQueuedIds: [],
    ...overrides,
  };
}

/** The argument of `services.collections.submit`, for a collection of 20.00 with the correct PIN. */
export function createCollectionInput(overrides: Partial<CollectionInput> = {}): CollectionInput {
  return {
    id: createId(),
    pin: TEST_PIN,
    customer: createCustomer(),
    account: createAccount(),
    amountMinor: 2_000,
    ...overrides,
  };
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

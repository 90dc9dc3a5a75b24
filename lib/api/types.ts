import type { components, paths } from '@/lib/api/schema';

export type Schemas = components['schemas'];

export type Profile = Schemas['Profile'];
export type Enrolment = Schemas['Enrolment'];
export type AccountSummary = Schemas['AccountSummary'];
export type CustomerSummary = Schemas['CustomerSummary'];
export type CustomerDetail = Schemas['CustomerDetail'];

export type ErrorCode = Schemas['ErrorCode'];
export type ErrorBody = Schemas['RefusedTransactionBody'] & Schemas['DuplicateCustomerBody'];

export type StoredTransaction = Schemas['Transaction'];
/** `pending_sync` exists only on the device. */
export type Transaction = Omit<StoredTransaction, 'status'> & {
  status: StoredTransaction['status'] | 'pending_sync';
};
export type FailureReason = NonNullable<StoredTransaction['failureReason']>;
export type ServerTotals = Schemas['DailyTotals'];
export type CollectionRequest = Schemas['CollectionRequest'];
export type TransferRequest = Schemas['TransferRequest'];
export type TransferCheckRequest = Schemas['TransferFields'];

export type TransactionListQuery = NonNullable<paths['/transactions']['get']['parameters']['query']>;
export type TransactionSummaryQuery = NonNullable<
  paths['/transactions/summary']['get']['parameters']['query']
>;
export type TransactionFilters = Omit<TransactionListQuery, 'cursor' | 'limit'>;

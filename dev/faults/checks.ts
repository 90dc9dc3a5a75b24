import type { Transaction } from '@/lib/api/types';

type Content = Pick<Transaction, 'id' | 'agentId' | 'accountId' | 'amountMinor'>;

/**
 * What the agent saw after entering the PIN: a receipt with a status, an error, or the app dying.
 * After `killed` the collection was either never queued or already stored, so both results are right.
 */
export interface Attempt extends Content {
  outcome: Transaction['status'] | 'error' | 'killed_while_queued' | 'killed';
}

export type StoredRow = Content & Pick<Transaction, 'status' | 'businessDate' | 'failureReason'>;

export interface Limits {
  transactionLimitMinor: number;
  dailyLimitMinor: number;
}

function findAttemptProblem({ outcome, ...content }: Attempt, row: StoredRow | undefined): string | null {
  if (!row) return outcome === 'error' || outcome === 'killed' ? null : `lost after outcome=${outcome}`;
  if (outcome === 'error') return 'stored although the app showed an error';
  if ((outcome === 'posted' || outcome === 'failed') && row.status !== outcome) {
    return `stored with status=${row.status} after a receipt with status=${outcome}`;
  }
  const isSameContent =
    row.agentId === content.agentId &&
    row.accountId === content.accountId &&
    row.amountMinor === content.amountMinor;
  return isSameContent ? null : 'stored with a different agentId, accountId or amountMinor';
}

export function findRecordingProblems(attempts: readonly Attempt[], rows: readonly StoredRow[]): string[] {
  const unmatchedRows = new Set(rows);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const problems: string[] = [];
  for (const attempt of attempts) {
    const row = rowsById.get(attempt.id);
    if (row) unmatchedRows.delete(row);
    const problem = findAttemptProblem(attempt, row);
    if (problem) problems.push(`collection ${attempt.id}: ${problem}`);
  }
  return [
    ...problems,
    ...[...unmatchedRows].map(({ id }) => `transaction ${id}: duplicate, or made by no device`),
  ];
}

export function findLimitProblems(rows: readonly StoredRow[], limits: Limits): string[] {
  const problems: string[] = [];
  const totalsByAgentDay = new Map<string, number>();
  for (const { id, agentId, businessDate, amountMinor } of rows.filter(({ status }) => status === 'posted')) {
    if (amountMinor > limits.transactionLimitMinor) {
      problems.push(`transaction ${id}: amountMinor=${amountMinor} exceeds ${limits.transactionLimitMinor}`);
    }
    const agentDay = `agent ${agentId} on ${businessDate}`;
    totalsByAgentDay.set(agentDay, (totalsByAgentDay.get(agentDay) ?? 0) + amountMinor);
  }
  for (const [agentDay, totalMinor] of totalsByAgentDay) {
    if (totalMinor > limits.dailyLimitMinor) {
      problems.push(`${agentDay}: totalMinor=${totalMinor} exceeds ${limits.dailyLimitMinor}`);
    }
  }
  return problems;
}

import { findLimitProblems, findRecordingProblems, type StoredRow } from '@/dev/faults/checks';

const content = { id: 'first', agentId: 'agent', accountId: 'account', amountMinor: 60 };
const row: StoredRow = { ...content, status: 'posted', businessDate: '2027-03-02', failureReason: null };

it('accepts a provisional collection that is stored once', () => {
  expect(findRecordingProblems([{ ...content, outcome: 'pending_sync' }], [row])).toEqual([]);
});

it.each([
  ['lost', 'pending_sync', []],
  ['lost', 'killed_while_queued', []],
  ['duplicate', 'posted', [row, { ...row, id: 'second' }]],
  ['showed an error', 'error', [row]],
  ['different agentId', 'posted', [{ ...row, agentId: 'other' }]],
  ['status=posted', 'failed', [row]],
] as const)('reports "%s" for outcome=%s', (expectedText, outcome, rows) => {
  expect(findRecordingProblems([{ ...content, outcome }], rows)).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

it.each([
  ['amountMinor=60', [row], { transactionLimitMinor: 59, dailyLimitMinor: 100 }],
  ['totalMinor=120', [row, row], { transactionLimitMinor: 60, dailyLimitMinor: 100 }],
])('reports %s above its limit', (expectedText, rows, limits) => {
  expect(findLimitProblems(rows, limits)).toEqual([expect.stringContaining(expectedText)]);
});

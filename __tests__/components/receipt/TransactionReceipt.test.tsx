import { screen } from '@testing-library/react-native';

import { createTransaction } from '@/__tests__/support/factories';
import { renderComponent } from '@/__tests__/support/renderComponent';
import { TransactionReceipt } from '@/components/receipt/TransactionReceipt';
import type { Transaction } from '@/lib/api/types';

async function renderReceipt(overrides: Partial<Transaction>): Promise<void> {
  const transaction = createTransaction(overrides);
  await renderComponent(() => <TransactionReceipt transaction={transaction} />);
}

describe('TransactionReceipt', () => {
  it.each<[string, Partial<Transaction>]>([
    ['Provisional', { status: 'pending_sync' }],
    ['Posted', { status: 'posted' }],
    ['Failed', { status: 'failed', failureReason: 'account_frozen' }],
    ['Reversed', { status: 'posted', reversedAt: '2027-01-10T10:00:00Z' }],
  ])('is marked %s and has a QR code', async (label, overrides) => {
    await renderReceipt(overrides);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Receipt QR code' })).toBeOnTheScreen();
  });

  it('shows only the last four digits of each account', async () => {
    await renderReceipt({ type: 'transfer', fromAccount: '1000482917', toAccount: '1000775530' });

    expect(screen.getByText(/•••• 2917/)).toBeOnTheScreen();
    expect(screen.getByText(/•••• 5530/)).toBeOnTheScreen();
    expect(screen.queryByText(/1000\s?(482|775)/)).toBeNull();
  });
});

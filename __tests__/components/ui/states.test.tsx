import { screen } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/interactions';
import { renderComponent } from '@/__tests__/support/renderComponent';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { RequestError } from '@/lib/api/errors';

async function renderQuery(overrides) {
  const query = { data: undefined, error: null, fetchStatus: 'idle', refetch: jest.fn(), ...overrides };
  await renderComponent(() => <QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  return query;
}

describe('QueryState', () => {
  it('shows a skeleton while loading', async () => {
    await renderQuery({ fetchStatus: 'fetching' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps the data after a failed refetch', async () => {
    await renderQuery({ data: 'Grace', error: new RequestError('offline') });
    expect(screen.getByText('Grace')).toBeOnTheScreen();
  });

  it('shows "Connection needed" for a connection error', async () => {
    await renderQuery({ error: new RequestError('offline') });
    expect(screen.getByText('Connection needed')).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const query = await renderQuery({ error: new RequestError('api', 500) });
    await pressButton('Retry');
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });
});

it('disables a Button with its reason as text and as a hint', async () => {
  await renderComponent(() => <Button label="Continue" disabledReason="Add a photo." onPress={jest.fn()} />);
  expect(screen.getByText('Add a photo.')).toBeOnTheScreen();
  expect(screen.getByHintText('Add a photo.')).toBeDisabled();
});

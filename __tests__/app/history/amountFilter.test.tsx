import { fireEvent, screen } from '@testing-library/react-native';

import { createPage, createTransaction } from '@/__tests__/support/factories';
import { pressControl } from '@/__tests__/support/history';
import { renderApp } from '@/__tests__/support/renderApp';

async function openFilters(): Promise<void> {
  await renderApp({ route: '/history', stubs: { 'GET /transactions': createPage([createTransaction()]) } });
  await pressControl('button', 'Filters');
}

it.each(['Lowest amount', 'Highest amount'])(
  'keeps the sheet open while %s is not an amount',
  async (label) => {
    await openFilters();
    fireEvent.changeText(screen.getByLabelText(label), '1.2.3');

    await pressControl('button', 'Show results');

    expect(screen.getByText('Correct the amounts to see the results.')).toBeOnTheScreen();
  },
);

it('applies the filters once the invalid text is deleted', async () => {
  await openFilters();
  fireEvent.changeText(screen.getByLabelText('Lowest amount'), '1.2.3');
  fireEvent.changeText(screen.getByLabelText('Lowest amount'), '');

  await pressControl('button', 'Show results');

  expect(screen.queryByText('Show results')).toBeNull();
});

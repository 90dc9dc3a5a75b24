import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { renderComponent } from '@/__tests__/support/renderComponent';
import { AmountField } from '@/components/ui/AmountField';

it('takes a typed comma as the decimal separator only on iOS, whose pad has one separator key', async () => {
  await renderComponent(function Form() {
    const [amountMinor, setAmountMinor] = useState(150_00);
    return <AmountField label="Amount" value={amountMinor} onChange={setAmountMinor} />;
  });

  fireEvent.changeText(screen.getByLabelText('Amount'), '150,');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(Platform.OS === 'ios' ? '150.' : '150,');
});

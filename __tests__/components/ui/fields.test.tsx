import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { createBranding } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/httpStub';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { renderComponent } from '@/__tests__/support/renderComponent';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { ActivityContext } from '@/context/ActivityContext';

const GERMAN_PHONE = {
  prepare: ({ adapters }) => {
    adapters.device.locale = 'de-DE';
  },
};

/** Renders a controlled field with a button that replaces its value, and returns the change spy. */
async function renderField(Field, { initialValue = null, replacementValue = null, ...props }, options = {}) {
  const onChange = jest.fn();
  await renderComponent(function Form() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return (
      <>
        <Field {...props} value={value} onChange={onChange} />
        <Button label="Replace" onPress={() => setValue(replacementValue)} />
      </>
    );
  }, options);
  return onChange;
}

describe('AmountField', () => {
  it('reads 150,50 on a German phone as 15050 minor units', async () => {
    const onChange = await renderField(AmountField, { label: 'Amount' }, GERMAN_PHONE);
    fireEvent.changeText(screen.getByLabelText('Amount'), '150,50');
    expect(onChange).toHaveBeenLastCalledWith(15050);
  });

  it('reports no amount for ambiguous text, and says why', async () => {
    const onChange = await renderField(AmountField, { label: 'Amount' }, GERMAN_PHONE);
    fireEvent.changeText(screen.getByLabelText('Amount'), '150.50');
    expect(onChange).toHaveBeenLastCalledWith(null);
    expect(screen.getByText(/could mean two different amounts/)).toBeOnTheScreen();
  });

  it('shows a value that the parent sets', async () => {
    await renderField(AmountField, { label: 'Amount', replacementValue: 1250 });
    fireEvent.changeText(screen.getByLabelText('Amount'), '7');
    await pressButton('Replace');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  it("formats keypad entry in the phone's locale", async () => {
    await renderField(AmountField, { label: 'Amount', variant: 'keypad' }, GERMAN_PHONE);
    await pressKeys('2400.5');
    expect(screen.getByText('KES 2.400,50')).toBeOnTheScreen();
  });

  it('deletes the last keypad digit', async () => {
    const onChange = await renderField(AmountField, {
      label: 'Amount',
      variant: 'keypad',
      initialValue: 15000,
    });
    await pressButton('Delete');
    expect(onChange).toHaveBeenLastCalledWith(1500);
  });

  it('takes no amount until the bank’s currency has loaded', async () => {
    await renderField(AmountField, { label: 'Amount' }, { stubs: { 'GET /branding': failWithNetworkError } });
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  });

  it('loads the bank’s currency on Retry', async () => {
    const stubs = { 'GET /branding': jest.fn(failWithNetworkError) };
    await renderField(AmountField, { label: 'Amount' }, { stubs });
    stubs['GET /branding'].mockImplementation(() => createBranding());
    await pressButton('Retry');
    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  });

  it('has no decimal key for a currency without decimals', async () => {
    const stubs = { 'GET /branding': createBranding({ currency: 'UGX', minorUnits: 0 }) };
    await renderField(AmountField, { label: 'Amount', variant: 'keypad' }, { stubs });
    expect(screen.queryByLabelText('Decimal separator')).not.toBeOnTheScreen();
  });
});

describe('DateField', () => {
  it('pads the day and month into a calendar date', async () => {
    const onChange = await renderField(DateField, { label: 'Born', initialValue: '' });
    fireEvent.changeText(screen.getByLabelText('Born, day'), '3');
    fireEvent.changeText(screen.getByLabelText('Born, month'), '7');
    fireEvent.changeText(screen.getByLabelText('Born, year'), '1990');
    expect(onChange).toHaveBeenLastCalledWith('1990-07-03');
  });

  it('accepts digits from an Arabic keyboard', async () => {
    await renderField(DateField, { label: 'Born', initialValue: '' });
    fireEvent.changeText(screen.getByLabelText('Born, day'), '١٧');
    expect(screen.getByLabelText('Born, day')).toHaveDisplayValue('17');
  });

  it('leaves a one-digit day as typed', async () => {
    await renderField(DateField, { label: 'Born', initialValue: '' });
    fireEvent.changeText(screen.getByLabelText('Born, day'), '1');
    expect(screen.getByLabelText('Born, day')).toHaveDisplayValue('1');
  });
});

it('shows the option chosen in a SelectField', async () => {
  await renderField(SelectField, { label: 'Category', options: [{ value: 'grocery', label: 'Grocery' }] });
  await pressButton('Category, Choose');
  fireEvent.press(screen.getByRole('radio', { name: 'Grocery' }));
  expect(screen.getByRole('button', { name: 'Category, Grocery' })).toBeOnTheScreen();
});

it('counts typing in a TextField as activity', async () => {
  const recordActivity = jest.fn();
  await renderComponent(() => (
    <ActivityContext value={{ recordActivity, isWarningVisible: false }}>
      <TextField label="Name" />
    </ActivityContext>
  ));
  fireEvent.changeText(screen.getByLabelText('Name'), 'G');
  expect(recordActivity).toHaveBeenCalledTimes(1);
});

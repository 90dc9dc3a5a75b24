import { act, screen } from '@testing-library/react-native';

import {
  completePersonalStep,
  reachOpeningReview,
  renderAccountOpening,
} from '@/__tests__/support/accountOpening';
import { createCustomer } from '@/__tests__/support/factories';
import { acceptRecord, fillFields, waitForLookup } from '@/__tests__/support/forms';
import { failWithNetworkError, neverRespond, respondWithError } from '@/__tests__/support/httpStub';
import { getButton, pressButton, pressSystemBack } from '@/__tests__/support/interactions';
import { advanceApp } from '@/__tests__/support/renderApp';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';

describe('validation', () => {
  it('stays on a step that has an invalid field', async () => {
    await renderAccountOpening();

    await completePersonalStep({ 'Phone number': '12345' });

    expect(screen.getByText('Enter a phone number of 7 to 15 digits.')).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 4 · Personal details')).toBeOnTheScreen();
  });

  it('clears an error as the field is corrected', async () => {
    await renderAccountOpening();
    await completePersonalStep({ 'Phone number': '12345' });

    await fillFields({ 'Phone number': '1234567' });

    expect(screen.queryByText('Enter a phone number of 7 to 15 digits.')).toBeNull();
  });

  it('returns to Review after an edit', async () => {
    await renderAccountOpening();
    await reachOpeningReview();
    await pressButton('Edit personal details');
    await fillFields({ Address: '9 Mill Lane' });

    await pressButton('Back to review');

    expect(screen.getByText('9 Mill Lane')).toBeOnTheScreen();
  });

  it('shows a server error at its field, on that field’s step', async () => {
    const fieldErrors = [{ field: 'idBackUrl', code: 'unknown_upload' }];
    await renderAccountOpening({
      stubs: { 'POST /account-openings': respondWithError(422, 'invalid_request', { fieldErrors }) },
    });
    await reachOpeningReview();

    await pressButton('Submit');

    expect(screen.getByText('Step 2 of 4 · Identity')).toBeOnTheScreen();
    expect(screen.getByText('The bank no longer has this photo. Take it again.')).toBeOnTheScreen();
  });

  it('shows any other server error on Review', async () => {
    await renderAccountOpening({
      stubs: { 'POST /customers': respondWithError(503, 'service_unavailable') },
    });
    await reachOpeningReview();

    await pressButton('Submit');

    expect(screen.getByText(/system is unavailable/)).toBeOnTheScreen();
  });
});

describe('without an answer', () => {
  async function submitWithLostResponse() {
    const app = await renderAccountOpening({ stubs: { 'POST /account-openings': failWithNetworkError } });
    await reachOpeningReview();
    await pressButton('Submit');
    app.http.stub('POST /account-openings', acceptRecord);
    return app;
  }

  async function changeName(fullName: string) {
    await pressButton('Edit personal details');
    await fillFields({ 'Full name': fullName });
    await pressButton('Back to review');
  }

  it('keeps the form after a timeout', async () => {
    await renderAccountOpening({ stubs: { 'POST /customers': neverRespond } });
    await reachOpeningReview();
    await pressButton('Submit');

    await advanceApp(REQUEST_TIMEOUT_MS + 1);

    expect(screen.getByText(/No answer from the bank/)).toBeOnTheScreen();
    expect(screen.getByText('Mercy Atieno')).toBeOnTheScreen();
  });

  it('says that a connection is needed and disables Submit while offline', async () => {
    const { adapters } = await renderAccountOpening();
    await reachOpeningReview();

    await act(async () => adapters.connectivity.setIsOnline(false));

    expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
    expect(getButton('Submit')).toBeDisabled();
  });

  it.each(['POST /customers', 'POST /account-openings'])('repeats %s unchanged on a retry', async (key) => {
    const { http } = await submitWithLostResponse();

    await pressButton('Submit');

    const [first, second] = http.getRequests(key);
    expect(second?.body).toEqual(first?.body);
  });

  it('does not report the customer of an earlier attempt as a duplicate', async () => {
    const { http } = await submitWithLostResponse();
    const ownCustomer = createCustomer({ id: http.getRequests('POST /customers')[0]?.body.id });
    http.stub('POST /customers/match', { customer: ownCustomer });
    await advanceApp(61_000);

    await pressButton('Edit identity');
    await waitForLookup();

    expect(http.getRequests('POST /customers/match')).toHaveLength(2);
    expect(getButton('Back to review')).toBeEnabled();
  });

  it('amends the stored customer when a detail was edited between attempts', async () => {
    const { http } = await submitWithLostResponse();
    const customerId = http.getRequests('POST /customers')[0]?.body.id;
    http.stub('POST /customers', respondWithError(409, 'id_conflict'));
    http.stub('PUT /customers/{id}', createCustomer({ id: customerId }));
    await changeName('Mercy Adhiambo');

    await pressButton('Submit');

    expect(http.getRequests(`PUT /customers/${customerId}`)[0]?.body.fullName).toBe('Mercy Adhiambo');
    expect(screen.getByText('Sent for approval')).toBeOnTheScreen();
  });

  it('says that an edit came too late when the earlier attempt was stored', async () => {
    const { http } = await submitWithLostResponse();
    http.stub('POST /customers', respondWithError(409, 'id_conflict'));
    http.stub('PUT /customers/{id}', respondWithError(422, 'customer_not_correctable'));
    http.stub('GET /submissions/{id}', { kind: 'account_opening' });
    await changeName('Mercy Adhiambo');

    await pressButton('Submit');

    expect(screen.getByText(/Your earlier attempt had already arrived/)).toBeOnTheScreen();
    expect(http.getRequests('POST /account-openings')).toHaveLength(1);
  });
});

describe('going back', () => {
  async function openFromHome() {
    await renderAccountOpening({ route: '/' });
    await pressButton('Open account');
  }

  it('returns one step with its values', async () => {
    await openFromHome();
    await completePersonalStep();

    await pressSystemBack();

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mercy Atieno');
  });

  it('asks before discarding typed input', async () => {
    await openFromHome();
    await fillFields({ 'Full name': 'Mercy' });

    await pressSystemBack();

    expect(screen.getByText('Discard this form?')).toBeOnTheScreen();
  });

  it('leaves an empty form without asking', async () => {
    await openFromHome();

    await pressButton('Go back');

    expect(screen).toHavePathname('/');
  });

  it('leaves the result for Home, not for Review', async () => {
    await openFromHome();
    await reachOpeningReview();
    await pressButton('Submit');

    await pressSystemBack();

    expect(screen).toHavePathname('/');
  });
});

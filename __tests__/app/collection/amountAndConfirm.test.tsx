import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  createCollectionInput,
  createProfile,
  createTotals,
  createTransaction,
} from '@/__tests__/support/factories';
import { pressButton, pressKeys, typeText } from '@/__tests__/support/interactions';
import { ACCOUNT, approvePayment, openCollection, reviewCollection } from '@/__tests__/support/payments';
import { advanceApp } from '@/__tests__/support/renderApp';
import type { FakeLocation } from '@/dev/fakes/FakeLocation';

afterEach(() => jest.restoreAllMocks());

describe('the amount of a collection', () => {
  it.each(['', '0'])('asks for an amount after Continue with "%s" entered', async (keys) => {
    await openCollection();

    await reviewCollection(keys);

    expect(screen.getByText('Enter the amount of cash.')).toBeOnTheScreen();
  });

  it('posts 150,50 on a German-locale phone as 15050 minor units', async () => {
    const { http } = await openCollection({ prepare: ({ adapters }) => (adapters.device.locale = 'de-DE') });

    await reviewCollection('150.50');
    await approvePayment();

    expect(http.getRequests('POST /transactions')[0]?.body.amountMinor).toBe(15_050);
    expect(screen.getByText('KES 150,50')).toBeOnTheScreen();
  });

  it('blocks an amount above the transaction limit', async () => {
    await openCollection();

    await pressKeys('500000.01');

    expect(screen.getByText('This is above your limit of KES 500,000.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('accepts an amount equal to the transaction limit', async () => {
    await openCollection();

    await reviewCollection('500000');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  it('counts queued collections toward the daily limit', async () => {
    await openCollection({
      agent: createProfile({ dailyCollectionLimitMinor: 10_000 }),
      isOnline: false,
      prepare: ({ services }) => services.collections.submit(createCollectionInput({ amountMinor: 7_000 })),
    });

    await pressKeys('31');

    expect(
      screen.getByText('This is above your daily limit. You have KES 30.00 left today.'),
    ).toBeOnTheScreen();
  });

  it('blocks an offline collection on a device that is not enrolled', async () => {
    await openCollection({ isEnrolled: false, isOnline: false });

    expect(screen.getByText(/Your first collection on this phone must be online/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('takes the reference in a sheet on a short screen', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
    await openCollection();
    await pressButton('Reference');
    await typeText('Reference (optional)', 'Weekly takings');
    await pressButton('Save');

    await reviewCollection();

    expect(screen.getByText('Weekly takings')).toBeOnTheScreen();
  });

  it('asks before discarding an amount', async () => {
    await openCollection();
    await pressKeys('20');

    await pressButton('Go back');

    expect(screen.getByText('Discard this collection?')).toBeOnTheScreen();
  });
});

describe('confirming a collection', () => {
  it('shows the customer, amount, account, reference and location', async () => {
    await openCollection();
    await typeText('Reference (optional)', ' Weekly takings ');

    await reviewCollection('2400');

    for (const text of [
      'Collect from Grace Wanjiru',
      'KES 2,400.00',
      'Business · 1000 482 917',
      'Weekly takings',
      'Found, within 8 m',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps the amount after Back', async () => {
    await openCollection();
    await reviewCollection('150.5');

    await pressButton('Back');

    expect(screen.getByLabelText('Amount, KES 150.50')).toBeOnTheScreen();
  });

  it('says that an offline collection is saved on the phone', async () => {
    await openCollection({ isOnline: false });

    await reviewCollection();

    expect(screen.getByText(/saved on the phone and sent when you reconnect/)).toBeOnTheScreen();
  });

  it('warns about the same amount for the same account within the hour', async () => {
    const earlier = createTransaction({ toAccount: ACCOUNT.accountNumber, amountMinor: 15_000 });
    await openCollection({ stubs: { 'GET /transactions': { items: [earlier], nextCursor: null } } });

    await reviewCollection('150');

    expect(screen.getByText(/You already collected KES 150.00 for this account/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm anyway' })).toBeEnabled();
  });

  it('disables Confirm when totals that arrive late exceed the daily limit', async () => {
    const totals = createTotals({ collectionAmountMinor: 200_000_000 });
    const respondLate = () => new Promise((resolve) => setTimeout(resolve, 5_000, totals));
    await openCollection({ stubs: { 'GET /transactions/totals': respondLate } });
    await reviewCollection();

    await advanceApp(5_000);

    expect(screen.getByText('You have reached your daily limit of KES 2,000,000.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });
});

describe('the location of a collection', () => {
  async function postCollectionWith(locationState: Partial<FakeLocation>) {
    const app = await openCollection({
      prepare: ({ adapters }) => Object.assign(adapters.location, locationState),
    });
    await reviewCollection();
    await approvePayment();
    return { body: app.http.getRequests('POST /transactions')[0]?.body, location: app.adapters.location };
  }

  it('posts the coordinates after the first permission prompt is accepted', async () => {
    const { body, location } = await postCollectionWith({ permission: 'undetermined' });

    expect(body).toMatchObject({ lat: location.position.lat, lng: location.position.lng });
  });

  it.each<[string, Partial<FakeLocation>]>([
    ['the permission is denied', { permission: 'denied' }],
    ['the service is off', { isServiceEnabled: false }],
    ['there is no fix', { hasFix: false }],
  ])('posts at once without coordinates when %s', async (_, locationState) => {
    const { body } = await postCollectionWith(locationState);

    expect(body).toMatchObject({ lat: null, lng: null });
  });

  it('does not prompt again after a denial', async () => {
    const { location } = await postCollectionWith({ permission: 'denied' });

    expect(location.requestCount).toBe(0);
  });
});

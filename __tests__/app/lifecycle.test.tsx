import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { emitAppState } from '@/__tests__/support/appState';
import { createCollectionInput } from '@/__tests__/support/factories';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';

const WARNING = 'Touch to stay signed in';
const WARNING_DELAY_MS = 270_000;

describe('inactivity', () => {
  it('warns at 4:30', async () => {
    await renderApp();

    await advanceApp(WARNING_DELAY_MS);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('opens Sign in at 5:00', async () => {
    await renderApp();

    await advanceApp(300_000);

    expect(routerScreen).toHavePathname('/sign-in');
  });

  it('stays signed in after the warning is pressed', async () => {
    await renderApp();
    await advanceApp(WARNING_DELAY_MS);

    fireEvent.press(screen.getByRole('button', { name: WARNING }));
    await advanceApp(60_000);

    expect([screen.queryByText(WARNING), routerScreen.getPathname()]).toEqual([null, '/']);
  });

  it('counts a touch anywhere as activity', async () => {
    await renderApp();
    await advanceApp(240_000);

    fireEvent(screen.getByText('Collected today', { exact: false }), 'startShouldSetResponderCapture');
    await advanceApp(240_000);

    expect(routerScreen).toHavePathname('/');
  });

  it.each([
    [4, '/settings'],
    [6, '/sign-in'],
  ])('after %i minutes in the background shows %s', async (minuteCount, expectedPathname) => {
    await renderApp({ route: '/settings' });
    await emitAppState('background');
    jest.setSystemTime(Date.now() + minuteCount * 60_000);

    await emitAppState('active');

    expect(routerScreen).toHavePathname(expectedPathname);
  });
});

describe('screen privacy', () => {
  it.each([
    ['on while signed in', undefined, true],
    ['off while signed out', null, false],
  ])('is %s', async (_, agent, isEnabled) => {
    const { adapters } = await renderApp({ agent });

    expect(adapters.screenPrivacy.isEnabled).toBe(isEnabled);
  });

  it('is released on unmount, so that a recreated Android activity can enable it again', async () => {
    const { adapters } = await renderApp();

    screen.unmount();

    expect(adapters.screenPrivacy.isEnabled).toBe(false);
  });
});

it('schedules the background task', async () => {
  const { adapters } = await renderApp({ agent: null });

  expect(adapters.backgroundTask.isScheduled).toBe(true);
});

it('does not download the customer cache again after a collection', async () => {
  const { services, http } = await renderApp();

  await act(() => services.collections.submit(createCollectionInput()));
  await advanceApp();

  expect(http.getRequests('GET /customers/cache')).toEqual([]);
});

it('replaces a screen that fails to render with the error fallback', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({
    prepare: ({ adapters }) =>
      jest.spyOn(adapters.device, 'getLocale').mockImplementation(() => {
        throw new Error('getLocale failed');
      }),
  });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});

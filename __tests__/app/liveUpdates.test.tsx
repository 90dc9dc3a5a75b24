import { act, screen } from '@testing-library/react-native';

import { createCollectionInput, createPage, createTransaction } from '@/__tests__/support/factories';
import { listRowNames } from '@/__tests__/support/history';
import { respondWithError } from '@/__tests__/support/httpStub';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import type { TestDevice } from '@/__tests__/support/testDevice';
import type { Topic } from '@/lib/live/topics';
import { MIN_REFRESH_INTERVAL_MS } from '@/lib/live/topicRefresher';

function getSocket({ adapters }: TestDevice) {
  return adapters.fakeSockets.at(-1)!;
}

async function receiveTopics(app: TestDevice, topics: Topic[], durationMs = MIN_REFRESH_INTERVAL_MS) {
  act(() => getSocket(app).emitMessage(JSON.stringify({ topics })));
  await advanceApp(durationMs);
}

async function renderSubscribedHistory(): Promise<TestDevice> {
  const app = await renderApp({ route: '/history' });
  await receiveTopics(app, []);
  return app;
}

it('shows a new transaction when its topic is reported', async () => {
  const app = await renderSubscribedHistory();
  app.http.stub('GET /transactions', createPage([createTransaction()]));

  await receiveTopics(app, ['transactions']);

  expect(listRowNames()).toHaveLength(1);
});

it('repeats a first load that was in flight when the topic was reported', async () => {
  const respondLate = () => new Promise((resolve) => setTimeout(resolve, 1_000, createPage([])));
  const app = await renderApp({ route: '/history', stubs: { 'GET /transactions': respondLate } });
  app.http.stub('GET /transactions', createPage([createTransaction()]));

  await receiveTopics(app, ['transactions']);

  expect(listRowNames()).toHaveLength(1);
});

it('catches up after a reconnect, without downloading the customer cache', async () => {
  const app = await renderSubscribedHistory();
  act(() => getSocket(app).emitClose());
  app.http.stub('GET /transactions', createPage([createTransaction()]));
  app.http.requests = [];
  await advanceApp(2_000);

  await receiveTopics(app, []);

  expect(listRowNames()).toHaveLength(1);
  expect(app.http.getRequests('GET /customers/cache')).toEqual([]);
});

it('refetches once after a collection that the server also reports', async () => {
  const app = await renderSubscribedHistory();
  app.http.requests = [];

  await act(() => app.services.collections.submit(createCollectionInput()));
  await receiveTopics(app, ['transactions', 'cash']);

  expect(app.http.getRequests('GET /transactions')).toHaveLength(1);
});

it('refetches after a collection while the socket is closed', async () => {
  const app = await renderSubscribedHistory();
  act(() => getSocket(app).emitClose());
  app.http.requests = [];

  await act(() => app.services.collections.submit(createCollectionInput()));
  await advanceApp();

  expect(app.http.getRequests('GET /transactions')).toHaveLength(1);
});

it('does not count messages as activity', async () => {
  const app = await renderSubscribedHistory();

  for (let minute = 0; minute < 5; minute += 1) await receiveTopics(app, ['transactions'], 60_000);

  expect(screen.getByText(/signed out after 5 minutes/)).toBeOnTheScreen();
});

it('closes the socket at sign-out', async () => {
  const app = await renderSubscribedHistory();

  await act(() => app.services.session.signOut('manual'));
  await advanceApp(60_000);

  expect(app.adapters.fakeSockets.map(({ readyState }) => readyState)).toEqual([3]);
});

it('signs out when the server ends the session', async () => {
  const app = await renderSubscribedHistory();
  app.http.stub('GET /auth/me', respondWithError(401, 'session_ended'));

  act(() => getSocket(app).emitClose(4401));
  await advanceApp(MIN_REFRESH_INTERVAL_MS);

  expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_PAGE } from '@/__tests__/support/defaultStubs';
import { createId } from '@/__tests__/support/factories';
import {
  neverRespond,
  type RecordedRequest,
  respondWithError,
  type Stub,
} from '@/__tests__/support/httpStub';
import { pressButton } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import { createSubmissionSummary, SUPERVISOR } from '@/__tests__/support/submissions';
import type { SubmissionSummary } from '@/lib/api/submissions';

const COUNTS = { totalCount: 3, countsByKind: { loan: 2, merchant: 1 } };

function createApprovalPage(overrides: Partial<SubmissionSummary> = {}, nextCursor: string | null = null) {
  return { items: [createSubmissionSummary(overrides)], nextCursor };
}

function renderApprovals(list: Stub, route = '/approvals') {
  return renderApp({
    route,
    agent: SUPERVISOR,
    stubs: { 'GET /approvals': list, 'GET /approvals/counts': COUNTS },
  });
}

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceApp();
}

it('shows the count on the Home tile', async () => {
  await renderApprovals(EMPTY_PAGE, '/');

  expect(screen.getByRole('button', { name: /^Approvals.*3/ })).toBeOnTheScreen();
});

it('requests no count for an agent', async () => {
  const { http } = await renderApp();

  expect(http.getRequests('GET /approvals/counts')).toEqual([]);
});

it('names the subject, amount, kind and agent of an item', async () => {
  await renderApprovals(createApprovalPage({ kind: 'loan', amountMinor: 1_200_000 }));

  expect(
    screen.getByRole('button', { name: /Corner Grocers.*12,000\.00.*Loan · Amina Otieno/ }),
  ).toBeOnTheScreen();
});

it('names the branch of an item from a covered branch', async () => {
  await renderApprovals(createApprovalPage({ branchId: createId(), branchName: 'Harbour Road' }));

  expect(screen.getByRole('button', { name: /Harbour Road/ })).toBeOnTheScreen();
});

it('opens an item', async () => {
  const id = createId();
  await renderApprovals(createApprovalPage({ id }));

  await pressButton(/Corner Grocers/);

  expect(screen).toHavePathname(`/approvals/${id}`);
});

it('filters by the kind of the chosen chip', async () => {
  const { http } = await renderApprovals(EMPTY_PAGE);

  await chooseOption('Loans · 2');

  expect(http.getRequests('GET /approvals').at(-1)?.query).toEqual({ isDecided: 'false', kind: 'loan' });
});

it('lists decided items with their status', async () => {
  await renderApprovals(({ query }: RecordedRequest) =>
    query.isDecided === 'true' ? createApprovalPage({ status: 'rejected' }) : EMPTY_PAGE,
  );

  await chooseOption('Decided');

  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await renderApprovals(({ query }: RecordedRequest) =>
    query.cursor ? createApprovalPage({ title: 'Atieno Fabrics' }) : createApprovalPage({}, 'page-2'),
  );

  fireEvent(screen.getByTestId('submission-list'), 'endReached');
  await advanceApp();

  expect(screen.getByText('Atieno Fabrics')).toBeOnTheScreen();
});

it('says that nothing is waiting', async () => {
  await renderApprovals(EMPTY_PAGE);

  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  await renderApprovals(neverRespond);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('loads the list on retry after a failure', async () => {
  const { http } = await renderApprovals(respondWithError(503, 'service_unavailable'));
  http.stub('GET /approvals', createApprovalPage());

  await pressButton(/Try again|Retry/);

  expect(screen.getByText('Corner Grocers')).toBeOnTheScreen();
});

it('asks for a connection when offline', async () => {
  await renderApp({ route: '/approvals', agent: SUPERVISOR, isOnline: false });

  expect(screen.getByText('Connection needed')).toBeOnTheScreen();
});

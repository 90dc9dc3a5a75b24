import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import { createOpeningDetail } from '@/__tests__/support/submissions';

const opening = createOpeningDetail();

async function renderOpening() {
  const app = await renderApp({
    route: `/submissions/${opening.id}`,
    stubs: { 'GET /submissions/{id}': opening },
  });
  await screen.findByLabelText('ID front');
  return app;
}

async function renderViewer(): Promise<void> {
  await renderOpening();
  await pressButton('View ID back');
}

function getViewerImage() {
  return screen.UNSAFE_getAllByType(Image).at(-1)!;
}

it('requests a photo with the access token and caches it only in memory', async () => {
  const { services } = await renderOpening();

  expect(screen.UNSAFE_getAllByType(Image)[0]?.props).toMatchObject({
    cachePolicy: 'memory',
    source: {
      uri: services.apiUrl + opening.idFrontUrl,
      headers: { Authorization: 'Bearer test-access-token' },
    },
  });
});

it('opens the viewer at the pressed photo', async () => {
  await renderViewer();

  expect(getViewerImage().props.source.uri).toContain(opening.idBackUrl);
});

it('moves to the next photo with the button', async () => {
  await renderViewer();

  await pressButton('Next photo');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

it('moves to the previous photo on a swipe to the right', async () => {
  await renderViewer();

  fireGestureHandler(getByGestureTestId('photo-pan'), [
    { state: State.ACTIVE },
    { state: State.END, translationX: 120 },
  ]);
  await advanceApp();

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('requests a failed photo again on retry', async () => {
  await renderViewer();
  fireEvent(getViewerImage(), 'error');

  await pressButton('Try again');

  expect(getViewerImage().props.source.uri).toContain(opening.idBackUrl);
});

it('closes the viewer', async () => {
  await renderViewer();

  await pressButton('Close');

  expect(screen.queryByText('2 of 3')).toBeNull();
});

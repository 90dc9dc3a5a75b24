import { act, screen } from '@testing-library/react-native';

import {
  completePersonalStep,
  reachOpeningReview,
  renderAccountOpening,
} from '@/__tests__/support/accountOpening';
import { emitAppState } from '@/__tests__/support/appState';
import { acceptUpload, fillFields, takePhoto } from '@/__tests__/support/forms';
import { neverRespond, respondWithError } from '@/__tests__/support/httpStub';
import { getButton, pressButton } from '@/__tests__/support/interactions';
import { advanceApp, type RenderAppOptions } from '@/__tests__/support/renderApp';

const TAKE_FRONT = 'Take a photo: Front of the ID';

async function renderIdentityStep(options?: RenderAppOptions) {
  const app = await renderAccountOpening(options);
  await completePersonalStep();
  await fillFields({ 'National ID number': '31415926' });
  return app;
}

describe('the camera', () => {
  it('opens without a permission request once it is allowed', async () => {
    const { adapters } = await renderIdentityStep();

    await pressButton(TAKE_FRONT);

    expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
    expect(adapters.camera.requestCount).toBe(0);
  });

  it('uploads nothing until the preview is accepted', async () => {
    const { http } = await renderIdentityStep();
    await pressButton(TAKE_FRONT);

    await pressButton('Take photo');

    expect(screen.getByLabelText('Preview: Front of the ID')).toBeOnTheScreen();
    expect(http.getRequests('POST /uploads')).toEqual([]);
  });

  it('uploads only the photo accepted after a retake', async () => {
    const { http, adapters } = await renderIdentityStep();
    await pressButton(TAKE_FRONT);
    await pressButton('Take photo');

    await takePhoto('Retake');

    expect(adapters.camera.takenPhotos).toHaveLength(2);
    expect(http.getRequests('POST /uploads')).toHaveLength(1);
  });

  it('says so when it does not start', async () => {
    await renderIdentityStep({ prepare: ({ adapters }) => (adapters.camera.isAvailable = false) });

    await pressButton(TAKE_FRONT);

    expect(screen.getByText(/The camera didn’t start/)).toBeOnTheScreen();
  });

  it('names the missing photo above the disabled button', async () => {
    await renderIdentityStep();

    await takePhoto(TAKE_FRONT);

    expect(screen.getByText('Add a photo of the back to continue.')).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
  });
});

describe('a denied camera permission', () => {
  async function denyAtPrompt() {
    const app = await renderIdentityStep({
      prepare({ adapters: { camera } }) {
        camera.permission = 'undetermined';
        camera.promptResult = 'blocked';
      },
    });
    await pressButton(TAKE_FRONT);
    return app;
  }

  it('blocks the step with a button that opens Settings', async () => {
    const { adapters } = await denyAtPrompt();

    await pressButton('Open Settings');

    expect(getButton('Continue')).toBeDisabled();
    expect(adapters.linking.openSettingsCount).toBe(1);
  });

  it('recovers on return from Settings with the form intact', async () => {
    const { adapters } = await denyAtPrompt();
    await emitAppState('background');
    adapters.camera.permission = 'granted';

    await emitAppState('active');
    await takePhoto(TAKE_FRONT);

    expect(screen.getByLabelText('Front of the ID: Sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('National ID number')).toHaveDisplayValue('31415926');
  });
});

describe('uploads', () => {
  it('let the agent reach Review, where Submit waits for them', async () => {
    await renderAccountOpening({ stubs: { 'POST /uploads': neverRespond } });

    await reachOpeningReview();

    expect(screen.getByLabelText('Front of the ID: Sending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Back of the ID: Waiting')).toBeOnTheScreen();
    expect(getButton('Submit')).toBeDisabled();
  });

  it('retry singly after a failure', async () => {
    const { http } = await renderIdentityStep();
    await takePhoto(TAKE_FRONT);
    http.stub('POST /uploads', respondWithError(503, 'service_unavailable'));
    await takePhoto('Take a photo: Back of the ID');
    http.stub('POST /uploads', acceptUpload);

    await pressButton('Retry');

    expect(screen.getByLabelText('Back of the ID: Sent')).toBeOnTheScreen();
    expect(http.getRequests('POST /uploads')).toHaveLength(3);
  });

  it('resume when the connection returns', async () => {
    const { adapters } = await renderIdentityStep();
    await act(async () => adapters.connectivity.setIsOnline(false));
    await takePhoto(TAKE_FRONT);

    await act(async () => adapters.connectivity.setIsOnline(true));
    await advanceApp();

    expect(screen.getByLabelText('Front of the ID: Sent')).toBeOnTheScreen();
  });
});

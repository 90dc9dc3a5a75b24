import { acceptRecord, acceptUpload, fillFields, takePhoto } from './forms';
import { chooseOption, pressButton } from './interactions';
import { renderApp, type RenderAppOptions } from './renderApp';

export function renderAccountOpening({ stubs, ...options }: RenderAppOptions = {}) {
  return renderApp({
    route: '/open-account',
    ...options,
    stubs: {
      'POST /customers/match': { customer: null },
      'POST /uploads': acceptUpload,
      'POST /customers': acceptRecord,
      'POST /account-openings': acceptRecord,
      ...stubs,
    },
  });
}

export async function completePersonalStep(overrides: Record<string, string> = {}): Promise<void> {
  await fillFields({
    'Full name': 'Mercy Atieno',
    'Phone number': '0722 555 019',
    'Date of birth, day': '17',
    'Date of birth, month': '5',
    'Date of birth, year': '1990',
    Address: '12 Station Road',
    ...overrides,
  });
  await pressButton('Continue');
}

/** From the Identity step, with its number entered, to Review. */
export async function completePhotoSteps(): Promise<void> {
  await takePhoto('Take a photo: Front of the ID');
  await takePhoto('Take a photo: Back of the ID');
  await pressButton('Continue');
  await takePhoto('Take a photo: Customer photo');
  await chooseOption(/Business/);
  await pressButton('Continue');
}

export async function reachOpeningReview(overrides: Record<string, string> = {}): Promise<void> {
  await completePersonalStep(overrides);
  await fillFields({ 'National ID number': '3141 5926' });
  await completePhotoSteps();
}

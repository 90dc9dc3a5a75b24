/** Drives the account opening, merchant onboarding and loan application forms. */
import { expect } from '@playwright/test';

import type { Device } from './Device';
import { chooseCustomer } from './payments';

export const WALK_IN_NAME = 'Mercy Adhiambo';
export const WALK_IN_BUSINESS = 'Adhiambo Tailors';

export async function fillFields(device: Device, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await device.page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).fill(text);
  }
}

export async function chooseOption(device: Device, name: string): Promise<void> {
  await device.page.getByRole('radio', { name }).filter({ visible: true }).click();
}

export async function continueToNextStep(device: Device): Promise<void> {
  await device.getButton(/^Continue$/).click();
}

/** Opens the camera with the button `name`, presses the shutter and accepts the preview. */
export async function takePhoto(device: Device, name: string): Promise<void> {
  await device.getButton(name).click();
  await device.getButton(/^Take photo$/).click();
  await device.getButton('Use photo').click();
}

export async function submitForm(device: Device): Promise<void> {
  await device.getButton(/^Submit$/).click();
  await expect(device.getText('Sent for approval')).toBeVisible();
}

export async function fillPersonalDetails(device: Device): Promise<void> {
  await fillFields(device, {
    'Full name': WALK_IN_NAME,
    'Phone number': '0722 555 019',
    'Date of birth, day': '17',
    'Date of birth, month': '5',
    'Date of birth, year': '1990',
    Address: '12 Station Road, Nairobi',
  });
}

/** Leads from Home to Review. */
export async function fillAccountOpening(device: Device): Promise<void> {
  await device.getButton('Open account').click();
  await fillPersonalDetails(device);
  await continueToNextStep(device);
  await fillFields(device, { 'National ID number': '9141 5926' });
  await takePhoto(device, 'Take a photo: Front of the ID');
  await takePhoto(device, 'Take a photo: Back of the ID');
  await continueToNextStep(device);
  await takePhoto(device, 'Take a photo: Customer photo');
  await chooseOption(device, 'Business');
  await continueToNextStep(device);
}

export async function fillBusinessDetails(device: Device): Promise<void> {
  await fillFields(device, { 'Business name': WALK_IN_BUSINESS, 'Registration number': 'bn-771 2040' });
  await device.getButton(/^Category/).click();
  await chooseOption(device, 'Clothing');
}

/** Leads from Home to the Shop step with its photo taken, for an owner with one active account. */
export async function fillMerchantOnboarding(device: Device, ownerName: string): Promise<void> {
  await device.getButton('Onboard merchant').click();
  await fillBusinessDetails(device);
  await continueToNextStep(device);
  await chooseCustomer(device, ownerName);
  await continueToNextStep(device);
  await takePhoto(device, 'Take a photo: Shop photo');
}

/** Leads from Home to Review, for 12,000.00 over 12 months. */
export async function fillLoanApplication(device: Device, businessName: string): Promise<void> {
  await device.getButton('Loan application').click();
  await device.getButton(businessName).click();
  await fillFields(device, { 'Monthly revenue': '9,500', Purpose: 'Stock for the new term' });
  await continueToNextStep(device);
  await fillFields(device, { 'Loan amount': '12,000.00', 'Term in months': '12' });
  await continueToNextStep(device);
  await device.getButton('From library').click();
  await continueToNextStep(device);
}

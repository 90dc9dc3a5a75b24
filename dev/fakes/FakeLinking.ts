import type { LinkingAdapter } from '@/lib/adapters';

export class FakeLinking implements LinkingAdapter {
  openSettingsCount = 0;
  readonly calledPhoneNumbers: string[] = [];

  openSettings = async (): Promise<void> => {
    this.openSettingsCount += 1;
  };

  callPhone = async (phoneNumber: string): Promise<void> => {
    this.calledPhoneNumbers.push(phoneNumber);
  };
}

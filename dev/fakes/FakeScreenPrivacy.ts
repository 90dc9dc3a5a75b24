import type { ScreenPrivacyAdapter } from '@/lib/adapters';

export class FakeScreenPrivacy implements ScreenPrivacyAdapter {
  isEnabled = false;

  setIsEnabled = async (isEnabled: boolean): Promise<void> => {
    this.isEnabled = isEnabled;
  };
}

import type { DeviceAdapter } from '@/lib/adapters';

export class FakeDevice implements DeviceAdapter {
  appVersion = '1.0.0';
  locale = 'en-KE';

  getLocale = (): string => this.locale;
}

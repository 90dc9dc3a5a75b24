import type { ConnectivityAdapter, Unsubscribe } from '@/lib/adapters';

export class FakeConnectivity implements ConnectivityAdapter {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private currentIsOnline = true;

  get isOnline(): boolean {
    return this.currentIsOnline;
  }

  setIsOnline = (isOnline: boolean): void => {
    if (isOnline === this.currentIsOnline) return;
    this.currentIsOnline = isOnline;
    [...this.listeners].forEach((listener) => listener(isOnline));
  };

  getIsOnline = async (): Promise<boolean> => this.currentIsOnline;

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}

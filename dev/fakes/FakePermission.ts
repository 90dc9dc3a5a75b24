import type { PermissionAdapter, PermissionStatus } from '@/lib/adapters';

export class FakePermission implements PermissionAdapter {
  permission: PermissionStatus = 'granted';
  /** The user's answer to the first prompt. After a denial, later prompts are denied too. */
  promptResult: PermissionStatus = 'granted';
  requestCount = 0;

  getPermission = async (): Promise<PermissionStatus> => this.permission;

  requestPermission = async (): Promise<PermissionStatus> => {
    this.requestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  };

  protected assertGranted(): void {
    if (this.permission !== 'granted') throw new Error(`permission must be granted, got ${this.permission}`);
  }
}

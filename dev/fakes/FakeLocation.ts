import type { LocationAdapter, Position } from '@/lib/adapters';

import { FakePermission } from './FakePermission';

export class FakeLocation extends FakePermission implements LocationAdapter {
  isServiceEnabled = true;
  /** When false, `getPosition` never settles. */
  hasFix = true;
  position: Position = { lat: -1.28333, lng: 36.82194, accuracyMetres: 8 };

  getIsServiceEnabled = async (): Promise<boolean> => this.isServiceEnabled;

  getPosition = async (): Promise<Position> => {
    this.assertGranted();
    if (!this.isServiceEnabled) throw new Error('location services are disabled');
    return this.hasFix ? this.position : new Promise<never>(() => {});
  };
}

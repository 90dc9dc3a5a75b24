import type { Photo, PhotoLibraryAdapter } from '@/lib/adapters';

import { FakePermission } from './FakePermission';
import { createSamplePhoto } from './samplePhoto';

export class FakePhotoLibrary extends FakePermission implements PhotoLibraryAdapter {
  /** How many photos the user selects; 0 cancels the picker. */
  selectionCount = 1;
  createPhoto: () => Photo = createSamplePhoto;

  pickPhotos = async (maxCount: number): Promise<Photo[]> => {
    this.assertGranted();
    return Array.from({ length: Math.min(this.selectionCount, maxCount) }, () => this.createPhoto());
  };
}

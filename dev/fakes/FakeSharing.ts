import type { SharingAdapter } from '@/lib/adapters';

export interface SharedImage {
  uri: string;
  dialogTitle: string;
}

export class FakeSharing implements SharingAdapter {
  /** When false, `sharePng` rejects. */
  isAvailable = true;
  readonly sharedImages: SharedImage[] = [];

  sharePng = async (uri: string, dialogTitle: string): Promise<void> => {
    if (!this.isAvailable) throw new Error('sharing is unavailable');
    this.sharedImages.push({ uri, dialogTitle });
  };
}

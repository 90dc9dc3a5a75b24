import type { ViewCaptureAdapter } from '@/lib/adapters';

export const CAPTURED_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC';

export class FakeViewCapture implements ViewCaptureAdapter {
  captureCount = 0;

  capturePng: ViewCaptureAdapter['capturePng'] = async () => {
    this.captureCount += 1;
    return CAPTURED_PNG_URI;
  };
}

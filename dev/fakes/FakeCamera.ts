import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';

import type { CameraAdapter, CameraPreviewProps, Photo } from '@/lib/adapters';

import { FakePermission } from './FakePermission';
import { createSamplePhoto } from './samplePhoto';

function createPreviewComponent(camera: FakeCamera): ComponentType<CameraPreviewProps> {
  return function FakeCameraPreview({ ref, onReady, onError }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({ takePhoto: () => camera.takePhoto() }), []);
    const reportStatus = useEffectEvent(() => (camera.isAvailable ? onReady() : onError()));
    useEffect(() => reportStatus(), []);
    return null;
  };
}

export class FakeCamera extends FakePermission implements CameraAdapter {
  /** When false, the preview reports `onError` and `takePhoto` rejects. */
  isAvailable = true;
  readonly takenPhotos: Photo[] = [];
  Preview = createPreviewComponent(this);

  takePhoto = async (): Promise<Photo> => {
    this.assertGranted();
    if (!this.isAvailable) throw new Error('camera is unavailable');
    const photo = createSamplePhoto();
    this.takenPhotos.push(photo);
    return photo;
  };
}

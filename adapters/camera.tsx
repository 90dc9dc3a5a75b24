import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { CameraAdapter, CameraPreviewProps } from '@/lib/adapters';

import { createPermissionAdapter } from './permissions';

const JPEG_QUALITY = 0.9;

function CameraPreview({ ref, style, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) throw new Error('takePhoto requires a mounted camera view');
      return { uri: picture.uri, width: picture.width, height: picture.height };
    },
  }));

  return (
    <CameraView ref={viewRef} style={style} facing="back" onCameraReady={onReady} onMountError={onError} />
  );
}

export const camera: CameraAdapter = {
  ...createPermissionAdapter(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Preview: CameraPreview,
};

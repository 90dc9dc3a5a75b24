import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/adapters/camera';

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  class CameraView extends Component {
    takePictureAsync() {}
    render() {
      return null;
    }
  }
  return {
    CameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});

function renderPreview() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview {...props} />);
  return { ...props, view: screen.UNSAFE_getByType(CameraView) };
}

it('returns the file and dimensions of a photo', async () => {
  const { ref, view } = renderPreview();
  view.instance.takePictureAsync = async () => ({ uri: 'file:///1.jpg', width: 4, height: 3, format: 'jpg' });

  await expect(ref.current.takePhoto()).resolves.toEqual({ uri: 'file:///1.jpg', width: 4, height: 3 });
});

it('rejects when the native view returns no picture', async () => {
  const { ref } = renderPreview();

  await expect(ref.current.takePhoto()).rejects.toThrow('mounted camera view');
});

it('reports that the camera is ready', () => {
  const { onReady, view } = renderPreview();

  fireEvent(view, 'cameraReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports that the camera could not start', () => {
  const { onError, view } = renderPreview();

  fireEvent(view, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

it('reports a permanent denial as blocked', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await expect(camera.requestPermission()).resolves.toBe('blocked');
});

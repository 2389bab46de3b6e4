import { render } from '@testing-library/react-native';
import { createRef, type Ref, useImperativeHandle } from 'react';

import type { ViewfinderHandle } from '../photos';
import { nativeCamera } from './camera';

function MockCameraView({ ref }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///shot.jpg' }) }));
  return null;
}

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: MockCameraView,
}));

test('a refused permission is reported', async () => {
  expect(await nativeCamera.requestPermission()).toBe(false);
});

test('the viewfinder returns the URI of the picture', async () => {
  const ref = createRef<ViewfinderHandle>();

  render(<nativeCamera.Viewfinder ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current?.takePhoto()).toBe('file:///shot.jpg');
});

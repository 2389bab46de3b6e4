import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';

import type { Camera, ViewfinderProps } from '../photos';

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) {
        throw new Error('takePhoto was called after CameraView unmounted');
      }
      return (await viewRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      style={{ flex: 1 }}
      facing="back"
      // The app is locked to portrait, and rooms are photographed in landscape.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};

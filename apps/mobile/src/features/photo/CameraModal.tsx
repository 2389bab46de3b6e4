import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services';
import type { ViewfinderHandle } from '@/services/photos';

import { FullScreenModal } from './FullScreenModal';

const SHUTTER_SIZE = 76;

interface CameraModalProps {
  onCapture(uri: string): void;
  onClose(): void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactNode {
  const { t } = useTranslation('photo');
  const { camera } = useServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);

  function reportFailure(): void {
    onClose();
    showToast(t('cameraFailed'), 'alert-circle-outline');
  }

  function takePhoto(): void {
    setIsReady(false);
    viewfinderRef.current?.takePhoto().then((uri) => {
      onCapture(uri);
      onClose();
    }, reportFailure);
  }

  return (
    <FullScreenModal
      onClose={onClose}
      controls={
        <Touchable
          label={t('takePhoto')}
          onPress={takePhoto}
          width={SHUTTER_SIZE}
          height={SHUTTER_SIZE}
          padding={4}
          borderRadius="pill"
          borderWidth={4}
          borderColor="onFill"
          {...(!isReady && { disabled: true, opacity: 0.4 })}
        >
          <Column flex={1} borderRadius="pill" backgroundColor="onFill" />
        </Touchable>
      }
    >
      <camera.Viewfinder
        ref={viewfinderRef}
        onReady={() => setIsReady(true)}
        onError={reportFailure}
      />
    </FullScreenModal>
  );
}

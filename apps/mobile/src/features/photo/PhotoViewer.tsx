import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { FullScreenModal } from './FullScreenModal';
import { ServerImage } from './Photo';
import { PhotoPager } from './PhotoPager';
import { PinchZoom } from './PinchZoom';

const disabledProps = { disabled: true, opacity: 0.35 };

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  onClose(lastIndex: number): void;
}

export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation('photo');
  const pagerRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(initialIndex);
  return (
    <FullScreenModal
      onClose={() => onClose(index)}
      controls={
        photoKeys.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              color="onFill"
              label={t('previous')}
              onPress={() => pagerRef.current?.prev()}
              {...(index === 0 && disabledProps)}
            />
            <Text weight="bold" color="onFill" aria-live="polite">
              {t('position', { number: index + 1, total: photoKeys.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              color="onFill"
              label={t('next')}
              onPress={() => pagerRef.current?.next()}
              {...(index === photoKeys.length - 1 && disabledProps)}
            />
          </>
        )
      }
    >
      <PhotoPager
        ref={pagerRef}
        photoKeys={photoKeys}
        defaultIndex={initialIndex}
        onIndexChange={setIndex}
        renderPhoto={(photoKey) => (
          <PinchZoom>
            <ServerImage photoKey={photoKey} size="card" contentFit="contain" />
            <ServerImage photoKey={photoKey} size="full" contentFit="contain" />
          </PinchZoom>
        )}
      />
    </FullScreenModal>
  );
}

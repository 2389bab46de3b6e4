import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';

import { Photo } from './Photo';
import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

const DEFAULT_ASPECT_RATIO = 4 / 3;
/** Keeps a post's title and price on the first screen of a short phone. */
const MAX_HEIGHT_FRACTION = 0.35;

interface PhotoCarouselProps {
  /** At least one. */
  photoKeys: string[];
  aspectRatio?: number;
}

function CarouselContent({
  photoKeys,
  aspectRatio = DEFAULT_ASPECT_RATIO,
}: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation('photo');
  const { width, height } = useWindowDimensions();
  const pagerRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();

  function closeViewer(lastIndex: number): void {
    setViewerIndex(undefined);
    setIndex(lastIndex);
    pagerRef.current?.scrollTo({ index: lastIndex, animated: false });
  }

  return (
    <Column height={Math.round(Math.min(width / aspectRatio, height * MAX_HEIGHT_FRACTION))}>
      <PhotoPager
        ref={pagerRef}
        photoKeys={photoKeys}
        onIndexChange={setIndex}
        renderPhoto={(photoKey, photoIndex) => (
          <Touchable
            flex={1}
            label={t('enlarge', { number: photoIndex + 1, total: photoKeys.length })}
            onPress={() => setViewerIndex(photoIndex)}
            opacity="1 press:0.92"
          >
            <Photo photoKey={photoKey} size="full" flex={1} />
          </Touchable>
        )}
      />
      <PhotoCounter index={index} count={photoKeys.length} />
      {viewerIndex !== undefined && (
        <PhotoViewer photoKeys={photoKeys} initialIndex={viewerIndex} onClose={closeViewer} />
      )}
    </Column>
  );
}

/** A post's photos, edge to edge. It returns to the cover when an edit changes them. */
export function PhotoCarousel(props: PhotoCarouselProps): ReactNode {
  // The pager measures its pages once, so it remounts when a phone folds or splits its screen.
  const { width } = useWindowDimensions();
  return <CarouselContent key={[width, ...props.photoKeys].join()} {...props} />;
}

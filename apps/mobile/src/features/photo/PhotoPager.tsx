import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

const SWIPE_THRESHOLD = 12;

/** Leaves a vertical drag to the page and a pinch to the zoom. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
}

interface PhotoPagerProps {
  ref: Ref<CarouselRef>;
  photoKeys: string[];
  defaultIndex?: number;
  onIndexChange(index: number): void;
  renderPhoto(photoKey: string, index: number): ReactElement;
}

/** Pages across the screen's width. Only the current photo and its neighbors are loaded. */
export function PhotoPager({
  ref,
  photoKeys,
  defaultIndex,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Carousel
      ref={ref}
      data={photoKeys}
      defaultIndex={defaultIndex}
      loop={false}
      scrollEnabled={photoKeys.length > 1}
      renderWindowSize={2}
      style={{ width, flex: 1 }}
      onConfigurePanGesture={configureSwipe}
      onSnapToItem={onIndexChange}
      renderItem={({ item, index }) => renderPhoto(item, index)}
    />
  );
}

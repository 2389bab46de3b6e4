import { type RefObject, useRef } from 'react';
import { AccessibilityInfo, type NativeMethods, type ScrollView, type View } from 'react-native';

type MeasurableView = Pick<NativeMethods, 'measureLayout'>;

interface ScrollIntoView<Scroller> {
  scrollViewRef: RefObject<Scroller | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** Scrolls until the topmost of `views` is `margin` pixels under the top edge. */
  scrollIntoView(views: MeasurableView[], margin: number): Promise<void>;
}

function measureTop(view: MeasurableView, ancestor: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureLayout(
      ancestor,
      (_, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );
}

export function useScrollIntoView<Scroller extends ScrollView>(): ScrollIntoView<Scroller> {
  const scrollViewRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);

  async function scrollIntoView(views: MeasurableView[], margin: number): Promise<void> {
    const content = contentRef.current;
    if (!content) return;
    const top = Math.min(...(await Promise.all(views.map((view) => measureTop(view, content)))));
    if (Number.isFinite(top)) {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      scrollViewRef.current?.scrollTo({ y: Math.max(top - margin, 0), animated: !isMotionReduced });
    }
  }

  return { scrollViewRef, contentRef, scrollIntoView };
}

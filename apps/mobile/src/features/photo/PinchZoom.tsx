import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Enlarges its content around the fingers during a pinch, and returns when they lift. */
export function PinchZoom({ children }: { children: ReactNode }): ReactNode {
  const origin = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set({ x: focalX, y: focalY }))
    .onUpdate((event) => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      const newScale = Math.min(Math.max(event.scale, 1), MAX_SCALE);
      scale.set(newScale);
      offsetX.set(event.focalX - origin.get().x * newScale);
      offsetY.set(event.focalY - origin.get().y * newScale);
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1, transformOrigin: 'top left' }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

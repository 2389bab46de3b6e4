import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Point } from './camera';

const TAP_TOLERANCE_PIXELS = 4;
const NO_OFFSET = { x: 0, y: 0 };

interface DragCallbacks {
  onDragEnd(offset: Point): void;
  onTap?(point: Point): void;
}

/** Returns the offset of the drag in progress, and the props of the view that can be dragged. */
export function useDrag({ onDragEnd, onTap }: DragCallbacks): [Point, ViewProps] {
  const [start, setStart] = useState(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);

  function finishDrag({ nativeEvent }: GestureResponderEvent): void {
    if (Math.hypot(offset.x, offset.y) > TAP_TOLERANCE_PIXELS) {
      onDragEnd(offset);
    } else {
      onTap?.({ x: nativeEvent.locationX, y: nativeEvent.locationY });
    }
    setOffset(NO_OFFSET);
  }

  return [
    offset,
    {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent }) =>
        setStart({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
      onResponderMove: ({ nativeEvent }) =>
        setOffset({ x: nativeEvent.pageX - start.x, y: nativeEvent.pageY - start.y }),
      onResponderRelease: finishDrag,
    },
  ];
}

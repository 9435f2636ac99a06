import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type GestureTouchEvent,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import type {
  PointerListener,
  PointerSample,
  PointerSurfaceProps,
} from '../../ports/PointerSurface';

/** Touch events identify each pointer, but only the pan's own events carry the stylus pressure. */
function createPointerGesture(listener: PointerListener) {
  // An object, because the worklets plugin makes gesture callbacks capture variables by value.
  const pan = { pointerType: PointerType.TOUCH, pressure: null as number | null };

  function updatePressure({ stylusData }: PanGestureHandlerEventPayload): void {
    // Android's value can exceed 1. A stylus without a pressure sensor gives 0 or NaN on iOS.
    pan.pressure = stylusData && stylusData.pressure > 0 ? Math.min(stylusData.pressure, 1) : null;
  }

  function createSamples(event: GestureTouchEvent): PointerSample[] {
    // Android omits the type from touch events and sends `onBegin` first. iOS does the opposite.
    const pointerType = (event as Partial<GestureTouchEvent>).pointerType ?? pan.pointerType;
    const isFinger = pointerType === PointerType.TOUCH;
    return event.changedTouches.map(({ id, x, y }) => ({
      pointerId: id,
      x,
      y,
      isFinger,
      pressure: pan.pressure,
    }));
  }

  return Gesture.Pan()
    .withTestId('pointer-gesture')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      pan.pointerType = event.pointerType;
      updatePressure(event);
    })
    .onUpdate(updatePressure)
    .onFinalize(() => {
      pan.pressure = null;
    })
    .onTouchesDown((event) => {
      for (const sample of createSamples(event)) listener.pressPointer(sample);
    })
    .onTouchesMove((event) => {
      for (const sample of createSamples(event)) listener.movePointer(sample);
    })
    .onTouchesUp(({ changedTouches }) => {
      for (const { id } of changedTouches) listener.releasePointer(id);
    })
    .onTouchesCancelled(({ changedTouches }) => {
      for (const { id } of changedTouches) listener.cancelPointer(id);
    });
}

export function GesturePointerSurface({ listener }: PointerSurfaceProps) {
  const gesture = useMemo(() => createPointerGesture(listener), [listener]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="pointer-surface" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

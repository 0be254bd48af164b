import { useEffect, type ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLiftHaptic } from '@/services/haptics';

import { useDragController, type Drag } from './dragContext';

export const LONG_PRESS_MS = 220;

interface DraggableProps extends Omit<Drag, 'sourceRef'> {
  isEnabled: boolean;
  onLift: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A long press lifts the view, so that a plain swipe still scrolls the list around it. */
export function Draggable({
  id,
  isEnabled,
  preview,
  onLift,
  onRelease,
  style,
  children,
}: DraggableProps) {
  const { pointer, translation, lift, release } = useDragController();
  const viewRef = useAnimatedRef<View>();

  function startDrag() {
    playLiftHaptic();
    lift({ id, sourceRef: viewRef, preview, onRelease });
    onLift();
  }

  // A view that unmounts while it is held receives no end event.
  useEffect(() => () => void release(id, null), [id, release]);

  const gesture = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .enabled(isEnabled)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      translation.set({ x: 0, y: 0 });
      scheduleOnRN(startDrag);
    })
    .onUpdate(({ absoluteX, absoluteY, translationX, translationY }) => {
      pointer.set({ x: absoluteX, y: absoluteY });
      translation.set({ x: translationX, y: translationY });
    })
    .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
      scheduleOnRN(release, id, isCompleted ? { x: absoluteX, y: absoluteY } : null);
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View ref={viewRef} collapsable={false} style={style}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

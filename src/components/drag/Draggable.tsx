import { useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { scheduleOnRN } from 'react-native-worklets';

import { playLiftHaptic } from '@/services/haptics';

import { useDragController, type Drag } from './dragContext';

export const LONG_PRESS_MS = 220;

interface DraggableProps extends Omit<Drag, 'source'> {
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
  const [view, setView] = useState<View | null>(null);

  function startDrag() {
    playLiftHaptic();
    lift({ id, source: view, preview, onRelease });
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
      <View ref={setView} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

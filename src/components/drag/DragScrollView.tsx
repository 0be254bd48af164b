import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DragClipContext, measureView, useDragController, type Rectangle } from './dragContext';

const EDGE_SIZE = 48;
const SCROLL_POINTS_PER_MS = 0.45;

interface DragScrollViewProps {
  contentContainerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that scrolls while a dragged view is held near its top or bottom edge. */
export function DragScrollView({ contentContainerStyle, children }: DragScrollViewProps) {
  const { pointer } = useDragController();
  const frameRef = useRef<View>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const bounds = useSharedValue<Rectangle | null>(null);

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = pointer.get();
    const area = bounds.get();
    if (!point || !area || point.x < area.x || point.x > area.x + area.width) return;
    const distanceFromTop = point.y - area.y;
    const distanceFromBottom = area.height - distanceFromTop;
    if (distanceFromBottom < 0 || Math.min(distanceFromTop, distanceFromBottom) > EDGE_SIZE) return;
    const distance =
      (distanceFromTop < EDGE_SIZE ? -1 : 1) * SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, 0, Math.max(0, scrollOffset.get() + distance), false);
  }, false);

  async function measureBounds() {
    bounds.set(await measureView(frameRef.current));
  }

  function setAutoScrollActive(isActive: boolean) {
    autoScroll.setActive(isActive);
    if (isActive) void measureBounds();
  }

  useAnimatedReaction(
    () => pointer.get() !== null,
    (isDragging, wasDragging) => {
      if (isDragging !== (wasDragging ?? false)) scheduleOnRN(setAutoScrollActive, isDragging);
    },
  );

  return (
    <View ref={frameRef} collapsable={false} onLayout={measureBounds} style={styles.frame}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentContainerStyle}>
        <DragClipContext value={frameRef}>{children}</DragClipContext>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });

import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import {
  DragContext,
  measureView,
  type Drag,
  type DragController,
  type DropTarget,
  type Point,
  type Rectangle,
} from './dragContext';

const RETURN_DURATION_MS = 180;
const LIFTED_SCALE = 1.08;

function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The smallest visible target under `point`, so that a tag wins over the panel around it. */
async function findTarget(targets: DropTarget[], point: Point): Promise<DropTarget | undefined> {
  const hits = await Promise.all(
    targets.map(async (target) => {
      const [bounds, clipBounds] = await Promise.all([
        measureView(target.viewRef.current),
        measureView(target.clipRef?.current),
      ]);
      const isHit =
        bounds && containsPoint(bounds, point) && (!clipBounds || containsPoint(clipBounds, point));
      return isHit ? [{ target, area: bounds.width * bounds.height }] : [];
    }),
  );
  return hits.flat().sort((a, b) => a.area - b.area)[0]?.target;
}

interface Preview {
  bounds: Rectangle;
  content: ReactNode;
}

/** Hosts `Draggable` views and drop targets. The preview follows the finger on the UI thread. */
export function DragArea({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const areaRef = useRef<View>(null);
  const pointer = useSharedValue<Point | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const [preview, setPreview] = useState<Preview | null>(null);

  const [controller] = useState((): DragController => {
    const targets = new Set<DropTarget>();
    let activeDrag: Drag | null = null;
    let returnTimer: ReturnType<typeof setTimeout> | undefined;
    return {
      pointer,
      translation,
      targets,
      async lift(drag) {
        const { source, preview: content } = drag;
        activeDrag = drag;
        clearTimeout(returnTimer);
        const [bounds, area] = await Promise.all([
          measureView(source),
          measureView(areaRef.current),
        ]);
        if (bounds && area && activeDrag === drag)
          setPreview({
            content,
            bounds: { ...bounds, x: bounds.x - area.x, y: bounds.y - area.y },
          });
      },
      async release(id, point) {
        if (activeDrag?.id !== id) return;
        const { onRelease } = activeDrag;
        activeDrag = null;
        pointer.set(null);
        const target = point && (await findTarget([...targets], point));
        if (target) target.onDrop();
        else translation.set(withTiming({ x: 0, y: 0 }, { duration: RETURN_DURATION_MS }));
        returnTimer = setTimeout(() => setPreview(null), target ? 0 : RETURN_DURATION_MS);
        onRelease(Boolean(target));
      },
    };
  });

  return (
    <DragContext value={controller}>
      <View ref={areaRef} collapsable={false} style={styles.area}>
        {children}
        {preview && <DragPreview {...preview} translation={translation} />}
      </View>
    </DragContext>
  );
}

function DragPreview({
  bounds,
  content,
  translation,
}: Preview & { translation: SharedValue<Point> }) {
  const styles = useStyles();
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { scale: LIFTED_SCALE },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.preview, { left: bounds.x, top: bounds.y, width: bounds.width }, followStyle]}
    >
      {content}
    </Animated.View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  area: { flex: 1 },
  preview: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: radii.tag,
    boxShadow: shadows.floating,
  },
}));

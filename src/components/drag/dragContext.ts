import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface DropTarget {
  viewRef: RefObject<View | null>;
  /** The scroll view whose bounds clip the target. */
  clipRef: RefObject<View | null> | null;
  onDrop: () => void;
}

export interface Drag {
  id: string;
  source: View | null;
  /** Follows the finger. */
  preview: ReactNode;
  /** `isDropped` is false when no target took the drop. */
  onRelease: (isDropped: boolean) => void;
}

export interface DragController {
  /** The finger's position in the window while a view is held; null otherwise. */
  pointer: SharedValue<Point | null>;
  /** The finger's movement since the view was lifted. */
  translation: SharedValue<Point>;
  targets: Set<DropTarget>;
  lift: (drag: Drag) => void;
  /** Does nothing unless the view `id` is held. A null `point` cancels the drag. */
  release: (id: string, point: Point | null) => void;
}

export const DragContext = createContext<DragController | null>(null);
export const DragClipContext = createContext<RefObject<View | null> | null>(null);

export function useDragController(): DragController {
  const controller = use(DragContext);
  if (!controller) throw new Error('useDragController requires a DragArea ancestor');
  return controller;
}

/** Window coordinates; null for a view that is not mounted. */
export function measureView(view: View | null | undefined): Promise<Rectangle | null> {
  return new Promise((resolve) => {
    if (!view) return resolve(null);
    view.measure((_left, _top, width, height, x, y) => resolve({ x, y, width, height }));
  });
}

/** Returns the ref for a view that takes drops while `onDrop` is set. Give it `collapsable={false}`. */
export function useDropTarget(onDrop: (() => void) | undefined) {
  const { targets } = useDragController();
  const clipRef = use(DragClipContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (!onDrop) return;
    const target = { viewRef, clipRef, onDrop };
    targets.add(target);
    return () => void targets.delete(target);
  }, [targets, clipRef, onDrop]);
  return viewRef;
}

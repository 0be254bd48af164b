import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View, type FlatList } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDropTarget } from '@/components/drag/dragContext';
import { radii, sizes, spacing } from '@/constants/theme';
import { useBoardAccess, useDestination } from '@/hooks/useBoardAccess';
import { createStyles } from '@/hooks/useTheme';
import { useHeldTag } from '@/store/board/heldTag';

import { QueueHeader } from './QueueHeader';
import { QueueList, useQueueRowHeight, type QueueRow } from './QueueList';

const RESIZE_DURATION_MS = 200;
const SHORT_WINDOW_HEIGHT = 700;

export const SIDE_PANE_WIDTH = 380;

/** A pane beside the courts, or a docked panel that expands. Dropping on it rejoins the queue. */
export function QueuePanel({ sessionId, isSidePane }: { sessionId: string; isSidePane: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { canManage } = useBoardAccess(sessionId);
  const listRef = useRef<FlatList<QueueRow>>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const moveToQueue = useDestination(sessionId, { type: 'waiting' });
  const dropRef = useDropTarget(moveToQueue);

  // Picking up a tag uncovers the courts.
  useEffect(
    () =>
      useHeldTag.subscribe(
        ({ userId }, previous) =>
          userId !== null && userId !== previous.userId && setIsExpanded(false),
      ),
    [],
  );

  const rowHeight = useQueueRowHeight();
  const dockedRowCount = (canManage ? 3 : 2) - (window.height < SHORT_WINDOW_HEIGHT ? 1 : 0);
  const listHeight = isExpanded ? window.height * 0.55 : dockedRowCount * rowHeight;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(listHeight, { duration: RESIZE_DURATION_MS }),
  }));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isSidePane)
    .activeOffsetY([-spacing.md, spacing.md])
    .onStart(({ velocityY }) => setIsExpanded(velocityY < 0));

  function togglePanel() {
    setIsExpanded(!isExpanded);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function showResting() {
    setIsExpanded(true);
    listRef.current?.scrollToEnd();
  }

  const list = (
    <QueueList ref={listRef} sessionId={sessionId} showsWait={window.width >= sizes.narrowWidth} />
  );
  return (
    <View
      ref={dropRef}
      collapsable={false}
      style={[
        isSidePane ? styles.pane : styles.dock,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          {!isSidePane && <View style={styles.handle} />}
          <QueueHeader
            sessionId={sessionId}
            onMoveToQueue={moveToQueue}
            isExpanded={isSidePane ? undefined : isExpanded}
            onToggle={togglePanel}
            onShowResting={showResting}
          />
        </View>
      </GestureDetector>
      {isSidePane ? list : <Animated.View style={heightStyle}>{list}</Animated.View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  dock: {
    borderTopLeftRadius: radii.banner,
    borderTopRightRadius: radii.banner,
    backgroundColor: colors.surface,
    boxShadow: shadows.docked,
  },
  pane: {
    width: SIDE_PANE_WIDTH,
    paddingTop: spacing.md,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));

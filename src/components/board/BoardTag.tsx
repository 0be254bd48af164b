import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Draggable, LONG_PRESS_MS } from '@/components/drag/Draggable';
import { useDropTarget } from '@/components/drag/dragContext';
import { Pressable } from '@/components/ui';
import { showTagMenu } from '@/hooks/boardMenus/tagMenu';
import { useBoardValue } from '@/hooks/useBoard';
import { useBoardAccess, useDestination } from '@/hooks/useBoardAccess';
import { useUserId } from '@/hooks/useMe';
import { getTagLabel } from '@/store/board/boardSelectors';
import { holdTag, releaseTag, useHeldTag } from '@/store/board/heldTag';
import { showToast } from '@/store/overlays';
import { joinDetails } from '@/utils/text';

import { PlayerTag, TAG_HIT_SLOP } from './PlayerTag';

interface BoardTagProps {
  sessionId: string;
  userId: string;
  /** Read after the name by a screen reader. */
  description: string;
  trailing?: ReactNode;
  /** For a user who cannot move this tag. */
  onPress?: () => void;
}

const draggedSourceStyle = { opacity: 0.35 };

/** A tag on the board. A leader selects or drags any tag; a member, their own while off court. */
export function BoardTag({ sessionId, userId, description, trailing, onPress }: BoardTagProps) {
  const { t } = useTranslation();
  const { isLive, canManage, isConnected } = useBoardAccess(sessionId);
  const isOwn = useUserId() === userId;
  const {
    player,
    label = '',
    isOnCourt,
  } = useBoardValue(sessionId, (board) => ({
    player: board.players[userId],
    label: getTagLabel(board, userId),
    isOnCourt: board.attendances[userId]?.state === 'playing',
  })) ?? {};
  const holdState = useHeldTag(
    (held) => held.userId === userId && (held.isDragging || held.isMoving ? 'lifted' : 'selected'),
  );
  const moveHere = useDestination(sessionId, { type: 'tag', userId });
  const dropRef = useDropTarget(moveHere);
  if (!player) return null;

  const isMovable = canManage || (isLive && isOwn && !isOnCourt);
  const shownLabel = isOwn ? t('board.you') : label;
  const accessibleName = joinDetails(
    shownLabel,
    player.grade && t('common.grade', { grade: player.grade }),
    description,
  );
  const emphasis = holdState ? 'selected' : moveHere ? 'target' : isOwn ? 'own' : undefined;
  const tag = (
    <PlayerTag player={player} label={shownLabel} emphasis={emphasis} trailing={trailing} />
  );

  if (!isMovable) {
    return onPress ? (
      <Pressable aria-label={accessibleName} hitSlop={TAG_HIT_SLOP} onPress={onPress}>
        {tag}
      </Pressable>
    ) : (
      <View accessible role="group" aria-label={accessibleName}>
        {tag}
      </View>
    );
  }

  function explainOffline() {
    if (!isConnected) showToast(t('board.offline.noMoves'), { tone: 'info' });
  }

  function pressTag() {
    if (!isConnected) explainOffline();
    else if (moveHere) moveHere();
    else if (holdState) releaseTag();
    else if (canManage) holdTag(userId, { isDragging: false });
    else showTagMenu(sessionId, userId);
  }

  return (
    <Draggable
      id={userId}
      isEnabled={isConnected}
      preview={<PlayerTag player={player} label={shownLabel} emphasis="selected" />}
      onLift={() => holdTag(userId, { isDragging: true })}
      onRelease={(isDropped) => !isDropped && releaseTag()}
    >
      <Pressable
        ref={dropRef}
        aria-label={accessibleName}
        accessibilityHint={t(moveHere ? 'board.hints.swap' : 'board.hints.move')}
        hitSlop={TAG_HIT_SLOP}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={explainOffline}
        onPress={pressTag}
        style={holdState === 'lifted' && draggedSourceStyle}
      >
        {tag}
      </Pressable>
    </Draggable>
  );
}

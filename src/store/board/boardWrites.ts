import { i18n } from '@/locales';
import type { Schemas } from '@/services/api/types';

import { confirmAction, showErrorToast, showToast } from '../overlays';
import type { Board } from './boardReducer';
import { findActiveGameOfPlayer, findGameOnCourt, getTagLabel } from './boardSelectors';
import { getBoard } from './boardStore';
import { releaseTag, useHeldTag } from './heldTag';
import { buildMoveRequest, hasPoints, type Destination } from './moves';
import { sendBoardWrite } from './realtime';

function confirmSubstitution(
  board: Board,
  userId: string,
  otherUserId: string,
): Promise<boolean> | boolean {
  const isMidGame = [userId, otherUserId].some((id) =>
    hasPoints(findActiveGameOfPlayer(board, id)),
  );
  if (!isMidGame) return true;
  return confirmAction({
    title: i18n.t('board.substitute.title', {
      first: getTagLabel(board, userId),
      second: getTagLabel(board, otherUserId),
    }),
    message: i18n.t('board.substitute.message'),
    confirmLabel: i18n.t('board.substitute.confirm'),
  });
}

export async function movePlayer(sessionId: string, userId: string, destination: Destination) {
  const shownBoard = getBoard(sessionId);
  if (!shownBoard) return;
  if (
    destination.type === 'tag' &&
    !(await confirmSubstitution(shownBoard, userId, destination.userId))
  )
    return;
  // Read again: points may have been scored while the confirmation was open.
  const request = buildMoveRequest(getBoard(sessionId) ?? shownBoard, userId, destination);
  if (request) await sendBoardWrite('move', request).catch(showErrorToast);
}

export async function moveHeldTag(sessionId: string, destination: Destination) {
  const { userId, isMoving } = useHeldTag.getState();
  if (userId === null || isMoving) return;
  useHeldTag.setState({ isDragging: false, isMoving: true });
  await movePlayer(sessionId, userId, destination);
  // The leader may have picked up the next tag already.
  if (useHeldTag.getState().isMoving) releaseTag();
}

/** Tells the leader which games the selection skipped and which requests it could not meet. */
export function showSelectionReport(
  sessionId: string,
  { skippedGames, unmetConstraints }: Schemas['SelectionReport'],
) {
  const board = getBoard(sessionId);
  if (!board) return;
  const getLabels = (userIds: string[]) => userIds.map((userId) => getTagLabel(board, userId));
  const sentences: string[] = unmetConstraints.map(({ type, reason, userIds }) => {
    const [first = '', second = ''] = getLabels(userIds);
    const key = type === 'together' && reason === 'partnerUnavailable' ? reason : type;
    return i18n.t(`board.report.${key}`, { first, second });
  });
  if (skippedGames.length > 0) {
    const names = getLabels([
      ...new Set(skippedGames.flatMap(({ unavailableUserIds }) => unavailableUserIds)),
    ]);
    sentences.unshift(
      i18n.t('board.report.skipped', { count: skippedGames.length, names: names.join(', ') }),
    );
  }
  if (sentences.length > 0)
    showToast(sentences.join(' '), {
      tone: 'info',
      action: { label: i18n.t('board.report.acknowledge'), onPress: () => undefined },
    });
}

export async function assignCourt(sessionId: string, payload: Schemas['AssignRequest']['payload']) {
  const board = getBoard(sessionId);
  if (!board) return;
  const game = findGameOnCourt(board, payload.court);
  try {
    const { report } = await sendBoardWrite('assign', {
      sessionId,
      gameId: game?.id ?? null,
      version: game?.version ?? 0,
      payload,
    });
    if (report) showSelectionReport(sessionId, report);
  } catch (error) {
    showErrorToast(error);
  }
}

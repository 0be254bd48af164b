import type { Context } from '../../context.js';
import { ApiError } from '../../errors.js';
import {
  assertAnnounced,
  getSeatedAttendance,
  listSeatedAttendances,
} from '../board/board.state.js';
import { writeBoardAsLeader, writeBoardAsMember, type MemberWrite } from '../board/board.write.js';
import { assertGuestOfGroup } from '../guest/guest.service.js';
import { assertRole, findMembership, isLeaderRole } from '../membership/membership.access.js';
import { getPlayer } from '../player/player.queries.js';
import { addAttendee, setCheckedIn, withdrawAttendee } from './attendance.rules.js';

interface AttendeeTarget {
  sessionId: string;
  userId: string;
}

function assertSelfOrLeader(write: MemberWrite, userId: string): void {
  if (userId !== write.userId) assertRole(write.role, 'coleader');
}

export function joinSession(
  context: Context,
  actorId: string,
  { sessionId, userId }: AttendeeTarget,
) {
  return writeBoardAsMember(context, actorId, sessionId, async (board, write) => {
    assertSelfOrLeader(write, userId);
    assertAnnounced(board);
    const { groupId, status, startsAt } = board.session;
    if (!isLeaderRole(write.role) && (status === 'live' || write.now >= startsAt)) {
      throw new ApiError('SESSION_STARTED', 'only a leader can add an attendee after the start');
    }
    const { database } = write.transaction;
    const membership = await findMembership(database, groupId, userId);
    if (membership?.status !== 'active') await assertGuestOfGroup(database, { groupId, userId });
    addAttendee(board, await getPlayer(database, userId), write.now);
  });
}

export function leaveSession(
  context: Context,
  actorId: string,
  { sessionId, userId }: AttendeeTarget,
) {
  return writeBoardAsMember(context, actorId, sessionId, (board, write) => {
    assertSelfOrLeader(write, userId);
    assertAnnounced(board);
    if (board.attendances[userId]?.state === 'playing') {
      throw new ApiError('PLAYER_ON_COURT', `userId=${userId} has an active game`);
    }
    withdrawAttendee(board, userId, write.now);
  });
}

export function checkIn(
  context: Context,
  actorId: string,
  { sessionId, userId }: AttendeeTarget,
  checkedIn: boolean,
) {
  return writeBoardAsLeader(context, actorId, sessionId, (board, { now }) => {
    assertAnnounced(board);
    setCheckedIn(board, getSeatedAttendance(board, userId), checkedIn, now);
  });
}

export function checkInAll(context: Context, actorId: string, sessionId: string) {
  return writeBoardAsLeader(context, actorId, sessionId, (board, { now }) => {
    assertAnnounced(board);
    for (const attendance of listSeatedAttendances(board))
      setCheckedIn(board, attendance, true, now);
  });
}

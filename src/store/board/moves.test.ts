import { buildGame, buildSnapshot, SESSION_ID, type SnapshotOptions } from '@test/buildBoard';

import { createBoard } from './boardReducer';
import { buildMoveRequest, type Destination } from './moves';

const FREE_SLOT: Destination = { type: 'slot', court: 2, side: 'B' };
const OMAR_TAG: Destination = { type: 'tag', userId: 'user-omar' };
const ANA_TAG: Destination = { type: 'tag', userId: 'user-ana' };

/** Omar is on side A of court 1, in a game at version 7. Ana waits. */
function buildRequest(userId: string, destination: Destination, options?: SnapshotOptions) {
  const snapshot = buildSnapshot({ games: [buildGame({ version: 7 })], ...options });
  return buildMoveRequest(createBoard(snapshot, 0), userId, destination);
}

test('a move to a free court sends version 0', () => {
  expect(buildRequest('user-ana', FREE_SLOT)).toEqual({
    sessionId: SESSION_ID,
    gameId: null,
    version: 0,
    payload: {
      userId: 'user-ana',
      attendanceVersion: 1,
      sourceGameVersion: 0,
      target: { type: 'court', court: 2, side: 'B', replacedUserId: null },
    },
  });
});

test('a move off a court carries the version of the game left', () => {
  expect(buildRequest('user-omar', { type: 'resting' })?.payload.sourceGameVersion).toBe(7);
});

test('a drop on a tag on court names that game and replaces that player', () => {
  expect(buildRequest('user-ana', OMAR_TAG)).toMatchObject({
    gameId: 'game-1',
    version: 7,
    payload: { userId: 'user-ana', target: { court: 1, side: 'A', replacedUserId: 'user-omar' } },
  });
});

test('a swap is the same request in either direction', () => {
  expect(buildRequest('user-omar', ANA_TAG)).toEqual(buildRequest('user-ana', OMAR_TAG));
});

test('a game with points still allows a swap', () => {
  expect(buildRequest('user-ana', OMAR_TAG, { games: [buildGame({ scoreA: 3 })] })).not.toBeNull();
});

test('a member can rest', () => {
  expect(buildRequest('user-ana', { type: 'resting' }, { role: 'member' })).not.toBeNull();
});

test.each<[string, string, Destination, SnapshotOptions]>([
  ['a tag onto itself', 'user-omar', OMAR_TAG, {}],
  ['one waiting tag onto another', 'user-ben', ANA_TAG, {}],
  ['a waiting player to the queue', 'user-ana', { type: 'waiting' }, {}],
  ['a player to their own side', 'user-omar', { type: 'slot', court: 1, side: 'A' }, {}],
  ['a user who does not attend', 'user-zoe', FREE_SLOT, {}],
  ['a member onto a court', 'user-ana', FREE_SLOT, { role: 'member' }],
  ['a member off a court', 'user-omar', { type: 'resting' }, { role: 'member' }],
  ['a player out of a scored game', 'user-omar', FREE_SLOT, { games: [buildGame({ scoreB: 1 })] }],
  [
    'a player out of a league game',
    'user-omar',
    FREE_SLOT,
    { games: [buildGame({ fixtureRound: 1 })] },
  ],
])('no request moves %s', (_description, userId, destination, options) => {
  expect(buildRequest(userId, destination, options)).toBeNull();
});

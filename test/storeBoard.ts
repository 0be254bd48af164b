import { act } from '@testing-library/react-native';

import type { Schemas, Session } from '@/services/api/types';
import { createBoard } from '@/store/board/boardReducer';
import { useBoardStore } from '@/store/board/boardStore';

import { buildSessionDetail } from './buildClub';
import { buildPlayer } from './buildUser';

export interface BoardOptions extends Partial<
  Pick<Schemas['BoardSnapshot'], 'role' | 'games' | 'teams'>
> {
  session?: Partial<Session>;
  playerNames?: string[];
}

/** Puts a live board of waiting players into the store, as a snapshot from the socket would. */
export async function storeBoard({
  session: sessionOverrides,
  playerNames = ['Elena', 'Omar', 'Priya', 'Wei'],
  ...snapshot
}: BoardOptions = {}) {
  const session = buildSessionDetail({ status: 'live', ...sessionOverrides });
  const players = playerNames.map((name) => buildPlayer(name));
  const now = new Date().toISOString();
  const board = createBoard(
    {
      sequenceNumber: 1,
      serverTime: now,
      role: 'owner',
      groupName: session.groupName,
      session,
      players,
      attendances: players.map(({ id }) => ({
        userId: id,
        signedUpAt: now,
        checkedIn: true,
        state: 'waiting',
        gamesPlayed: 0,
        waitingSince: now,
        version: 1,
      })),
      games: [],
      teams: [],
      queue: {
        waitingUserIds: players.map(({ id }) => id),
        estimatedStartTimes: {},
        nextQueuedGameId: null,
        isWaitingForFixture: false,
        isRepeatExpected: false,
      },
      ...snapshot,
    },
    Date.now(),
  );
  await act(async () => {
    useBoardStore.setState({ boards: { [session.id]: board }, statuses: { [session.id]: 'live' } });
    await jest.advanceTimersByTimeAsync(10);
  });
}

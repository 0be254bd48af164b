import { act } from '@testing-library/react-native';

import { createBoard } from '@/store/board/boardReducer';
import { useBoardStore } from '@/store/board/boardStore';

import { buildSnapshot, type SnapshotOptions } from './buildBoard';

/** Puts a live board into the store, as a snapshot from the socket would. */
export async function storeBoard(options?: SnapshotOptions) {
  const snapshot = buildSnapshot({ playerNames: ['Elena', 'Omar', 'Priya', 'Wei'], ...options });
  const { id } = snapshot.session;
  await act(async () => {
    useBoardStore.setState({
      boards: { [id]: createBoard(snapshot, Date.now()) },
      statuses: { [id]: 'live' },
    });
    await jest.advanceTimersByTimeAsync(10);
  });
}

import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { ApiError } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';
import { BOARD_EVENT_TYPES, type SendRequest, type SocketOperations } from '@/services/socket';

import { expireToken, useAuthStore, type Account } from '../auth';
import { scoreQueueStore, useScoreConflict } from '../scoreQueueStore';
import { createBoardCache } from './boardCache';
import { useBoardStore } from './boardStore';
import { createBoardSync, type BoardSync } from './boardSync';
import { showDiscardedScore } from './scoreNotices';
import { createScoreSender } from './scoreSender';
import { createSocketLink } from './socketLink';

const SEQUENCE_CHECK_INTERVAL_MS = 10_000;

/** The latest call to a court, until it is dismissed. */
export const useTurnStore = create<{ turn: Schemas['TurnEvent'] | null }>(() => ({ turn: null }));

let connection: { sync: BoardSync; sendRequest: SendRequest } | undefined;

/** The boards on screen, and those with unsent points, whichever screen is open. */
function listNeededSessionIds(): string[] {
  const watchedIds = Object.entries(useBoardStore.getState().watcherCounts).flatMap(
    ([sessionId, count]) => (count ? [sessionId] : []),
  );
  return [
    ...new Set([...watchedIds, ...scoreQueueStore.getValue().map(({ sessionId }) => sessionId)]),
  ];
}

/** Opens the account's one socket and connects it to the stores. Returns the function that closes it. */
export function startRealtime(
  apiUrl: string,
  { token, userId }: Pick<Account, 'token' | 'userId'>,
): () => void {
  let hasBeenConnected = false;
  const link = createSocketLink({
    apiUrl,
    token,
    onUnauthenticated: () => void expireToken(),
    onOfflineChange: (isOffline) =>
      useBoardStore.setState(isOffline ? { isOffline, statuses: {} } : { isOffline }),
    onConnectedChange(isConnected) {
      sync.setConnected(isConnected);
      // Announcements and changes of role may have been missed meanwhile.
      if (isConnected && hasBeenConnected) void queryClient.invalidateQueries();
      hasBeenConnected ||= isConnected;
    },
  });
  const { socket, sendRequest } = link;
  const sync = createBoardSync({
    store: useBoardStore,
    cache: createBoardCache(userId, () => useAuthStore.getState().account?.userId === userId),
    sendRequest,
    onUpdate: () => void sender.flush(),
    onRefusal: (sessionId, error) => void sender.discardSession(sessionId, error),
  });
  const sender = createScoreSender({
    queue: scoreQueueStore,
    sync,
    sendRequest,
    onConflict: (conflict) => useScoreConflict.setState({ conflict }),
    onDiscard: showDiscardedScore,
  });

  for (const type of BOARD_EVENT_TYPES) socket.on(type, sync.handleEvent);
  socket.on('reject', ({ sessionId }: Schemas['RejectEvent']) => void sync.loadSnapshot(sessionId));
  socket.on('turn', (turn: Schemas['TurnEvent']) => {
    useTurnStore.setState({ turn });
    // Groups shows the player's status. It refetches only while it is the focused screen.
    void queryClient.invalidateQueries({ queryKey: queryKeys.groups, exact: true });
  });
  socket.on('announcement', ({ sessionId }: Schemas['AnnouncementEvent']) => {
    for (const queryKey of [
      queryKeys.announcements,
      queryKeys.groups,
      queryKeys.session(sessionId),
    ])
      void queryClient.invalidateQueries({ queryKey });
  });

  const updateSubscriptions = () => sync.setSubscribedSessions(listNeededSessionIds());
  const checkTimer = setInterval(sync.checkSequenceNumbers, SEQUENCE_CHECK_INTERVAL_MS);
  const unsubscribers = [
    useBoardStore.subscribe(
      ({ watcherCounts }, previous) =>
        watcherCounts !== previous.watcherCounts && updateSubscriptions(),
    ),
    scoreQueueStore.useStore.subscribe(() => {
      updateSubscriptions();
      void sender.flush();
    }),
    focusManager.subscribe((isFocused) => isFocused && sync.reloadSnapshots()),
  ];
  connection = { sync, sendRequest };
  updateSubscriptions();
  link.open();

  return () => {
    connection = undefined;
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearInterval(checkTimer);
    link.close();
    sync.setSubscribedSessions([]);
    useBoardStore.setState({ boards: {}, statuses: {}, refusals: {}, isOffline: false });
    useScoreConflict.setState({ conflict: null });
    useTurnStore.setState({ turn: null });
  };
}

/** Resolves once the board shows the write. Rejects with an `ApiError`. */
export async function sendBoardWrite<Name extends 'assign' | 'move'>(
  name: Name,
  request: SocketOperations[Name][0],
): Promise<Schemas['WriteResult']> {
  if (!connection) throw new ApiError({ kind: 'network' });
  const { sync, sendRequest } = connection;
  const result = await sendRequest(name, request);
  sync.handleEvent(result.event);
  return result;
}

export function reloadBoard(sessionId: string) {
  void connection?.sync.loadSnapshot(sessionId);
}

import { isRefusal } from '@/services/api/errors';
import type { BoardEvent, SendRequest } from '@/services/socket';

import type { BoardCache } from './boardCache';
import { applyBoardEvent, createBoard, type Board } from './boardReducer';
import type { BoardStatus, BoardStore } from './boardStore';

const RETRY_DELAY_MS = 1500;
const SAVE_DELAY_MS = 2000;

interface Subscription {
  /** True while the board is known to include every event so far. */
  isCurrent: boolean;
  /** Non-null while a snapshot is loading; identifies that attempt. */
  bufferedEvents: BoardEvent[] | null;
  retryTimer?: ReturnType<typeof setTimeout>;
  saveTimer?: ReturnType<typeof setTimeout>;
}

interface BoardSyncOptions {
  store: BoardStore;
  cache: BoardCache;
  sendRequest: SendRequest;
  /** Called when a board has changed or become current. */
  onUpdate: () => void;
  onRefusal: (sessionId: string, error: unknown) => void;
}

export type BoardSync = ReturnType<typeof createBoardSync>;

/** Keeps the subscribed boards in `store` equal to the server's, from snapshots and events. */
export function createBoardSync({
  store,
  cache,
  sendRequest,
  onUpdate,
  onRefusal,
}: BoardSyncOptions) {
  const subscriptions = new Map<string, Subscription>();
  let isConnected = false;

  const getBoard = (sessionId: string) => store.getState().boards[sessionId];

  function setBoard(sessionId: string, board: Board | undefined) {
    store.setState(({ boards }) => ({ boards: { ...boards, [sessionId]: board } }));
  }

  function setStatus(sessionId: string, status: BoardStatus | undefined, refusal?: unknown) {
    store.setState(({ statuses, refusals }) => ({
      statuses: { ...statuses, [sessionId]: status },
      refusals: { ...refusals, [sessionId]: refusal },
    }));
  }

  async function saveBoard(sessionId: string) {
    const subscription = subscriptions.get(sessionId);
    clearTimeout(subscription?.saveTimer);
    if (subscription) subscription.saveTimer = undefined;
    const board = getBoard(sessionId);
    if (board) await cache.write(board);
  }

  function scheduleSave(sessionId: string, subscription: Subscription) {
    subscription.saveTimer ??= setTimeout(() => void saveBoard(sessionId), SAVE_DELAY_MS);
  }

  function markOutdated(subscription: Subscription) {
    clearTimeout(subscription.retryTimer);
    subscription.isCurrent = false;
    subscription.bufferedEvents = null;
  }

  /** After a request that may succeed later: loads a snapshot after a delay. */
  function retryLater(sessionId: string) {
    const subscription = subscriptions.get(sessionId);
    if (!subscription || !isConnected) return;
    markOutdated(subscription);
    setStatus(sessionId, 'offline');
    subscription.retryTimer = setTimeout(() => void loadSnapshot(sessionId), RETRY_DELAY_MS);
  }

  function handleJoinFailure(sessionId: string, error: unknown) {
    if (!isRefusal(error)) return retryLater(sessionId);
    setBoard(sessionId, undefined);
    setStatus(sessionId, undefined, error);
    void cache.remove(sessionId);
    onRefusal(sessionId, error);
  }

  async function loadSnapshot(sessionId: string): Promise<void> {
    const subscription = subscriptions.get(sessionId);
    if (!subscription || !isConnected || subscription.bufferedEvents) return;
    markOutdated(subscription);
    const bufferedEvents: BoardEvent[] = [];
    subscription.bufferedEvents = bufferedEvents;

    const result = await sendRequest('join', { sessionId }).then(
      (snapshot) => ({ snapshot }),
      (error: unknown) => ({ error }),
    );
    if (subscription.bufferedEvents !== bufferedEvents) return;
    subscription.bufferedEvents = null;
    if ('error' in result) return handleJoinFailure(sessionId, result.error);

    let board = createBoard(result.snapshot, Date.now());
    let hasGap = false;
    for (const event of bufferedEvents.sort((a, b) => a.sequenceNumber - b.sequenceNumber)) {
      hasGap ||= event.sequenceNumber > board.sequenceNumber + 1;
      board = applyBoardEvent(board, event, Date.now());
    }
    setBoard(sessionId, board);
    if (hasGap) return loadSnapshot(sessionId);

    subscription.isCurrent = true;
    setStatus(sessionId, 'live');
    void saveBoard(sessionId);
    onUpdate();
  }

  async function restoreCachedBoard(sessionId: string, subscription: Subscription) {
    const cachedBoard = getBoard(sessionId) ? null : await cache.read(sessionId);
    const isStillMissing = !getBoard(sessionId) && !store.getState().refusals[sessionId];
    if (cachedBoard && isStillMissing && subscriptions.get(sessionId) === subscription)
      setBoard(sessionId, cachedBoard);
  }

  function addSubscription(sessionId: string) {
    const subscription: Subscription = { isCurrent: false, bufferedEvents: null };
    subscriptions.set(sessionId, subscription);
    void restoreCachedBoard(sessionId, subscription);
    void loadSnapshot(sessionId);
  }

  function removeSubscription(sessionId: string, subscription: Subscription) {
    void saveBoard(sessionId);
    markOutdated(subscription);
    subscriptions.delete(sessionId);
    setStatus(sessionId, undefined);
    sendRequest('leave', { sessionId }).catch(() => undefined);
  }

  /** A lost last broadcast leaves no gap, so the sequence number is compared with the server's. */
  async function checkSequenceNumber(sessionId: string, subscription: Subscription) {
    try {
      const { sequenceNumber } = await sendRequest('sync', { sessionId });
      if (!subscription.isCurrent) return;
      const board = getBoard(sessionId);
      if (!board || sequenceNumber > board.sequenceNumber) return await loadSnapshot(sessionId);
      setBoard(sessionId, { ...board, confirmedAt: Date.now() });
      scheduleSave(sessionId, subscription);
    } catch {
      await loadSnapshot(sessionId);
    }
  }

  return {
    getBoard,
    loadSnapshot,
    retryLater,
    saveBoard,
    isCurrent: (sessionId: string) => subscriptions.get(sessionId)?.isCurrent === true,

    setSubscribedSessions(sessionIds: string[]) {
      for (const [sessionId, subscription] of subscriptions) {
        if (!sessionIds.includes(sessionId)) removeSubscription(sessionId, subscription);
      }
      for (const sessionId of sessionIds) {
        if (!subscriptions.has(sessionId)) addSubscription(sessionId);
      }
    },

    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      for (const [sessionId, subscription] of subscriptions) {
        markOutdated(subscription);
        void loadSnapshot(sessionId);
      }
    },

    /** Takes broadcasts and acknowledgements alike; a repeated event changes nothing. */
    handleEvent(event: BoardEvent) {
      const { sessionId } = event;
      const subscription = subscriptions.get(sessionId);
      if (!subscription) return;
      subscription.bufferedEvents?.push(event);
      const board = getBoard(sessionId);
      if (!board || event.sequenceNumber <= board.sequenceNumber) return;

      setBoard(sessionId, applyBoardEvent(board, event, Date.now()));
      scheduleSave(sessionId, subscription);
      if (event.sequenceNumber > board.sequenceNumber + 1) void loadSnapshot(sessionId);
      else onUpdate();
    },

    checkSequenceNumbers() {
      for (const [sessionId, subscription] of subscriptions) {
        if (subscription.isCurrent) void checkSequenceNumber(sessionId, subscription);
      }
    },

    reloadSnapshots() {
      for (const sessionId of subscriptions.keys()) void loadSnapshot(sessionId);
    },
  };
}

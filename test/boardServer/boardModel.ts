import type { Schemas } from '@/services/api/types';
import type { BoardEvent, SocketOperations } from '@/services/socket';
import type { Score } from '@/utils/scoring';

import { assignCourt, movePlayer, RefusalError, scoreGame, type BoardState } from './boardRules';

export type OperationName = keyof SocketOperations;

type Handlers = {
  [Name in OperationName]: (request: SocketOperations[Name][0]) => SocketOperations[Name][1];
};

export type BoardModel = ReturnType<typeof createBoardModel>;

const copyJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** Increments the version of each row that is new or differs from `previousRows`, and lists them. */
function stampChangedRows<Row extends { version: number }>(previousRows: Row[], rows: Row[]) {
  const previousJson = new Set(previousRows.map((row) => JSON.stringify(row)));
  const changedRows = rows.filter((row) => !previousJson.has(JSON.stringify(row)));
  for (const row of changedRows) row.version += 1;
  return changedRows;
}

/** Those who were waiting keep their order; the others join at the end. */
function listWaitingUserIds({ attendances, queue }: BoardState): string[] {
  const waitingIds = attendances.flatMap(({ userId, state }) =>
    state === 'waiting' ? [userId] : [],
  );
  return [...new Set([...queue.waitingUserIds, ...waitingIds])].filter((userId) =>
    waitingIds.includes(userId),
  );
}

/** One session's board with the protocol's version checks, and no transport. */
export function createBoardModel(snapshot: BoardState, broadcast: (event: BoardEvent) => void) {
  let state = copyJson(snapshot);
  const sessionId = snapshot.session.id;

  /** The one write path. A `change` that throws leaves the board as it was. */
  function commitChange(type: BoardEvent['type'], change: (draft: BoardState) => void): BoardEvent {
    const draft = copyJson(state);
    change(draft);
    draft.sequenceNumber += 1;
    draft.queue.waitingUserIds = listWaitingUserIds(draft);
    const games = stampChangedRows(state.games, draft.games);
    const attendances = stampChangedRows(state.attendances, draft.attendances);
    const deletedGameIds = state.games
      .map(({ id }) => id)
      .filter((id) => !draft.games.some((game) => game.id === id));
    const [game] = games;
    const payload: Schemas['BoardChanges'] =
      type === 'score' && game?.status === 'onCourt'
        ? { score: { scoreA: game.scoreA, scoreB: game.scoreB, servingSide: game.servingSide } }
        : { session: draft.session, queue: draft.queue, games, attendances, deletedGameIds };
    const event = copyJson({
      type,
      sessionId,
      gameId: game?.id ?? null,
      version: game?.version ?? 0,
      by: null,
      at: new Date().toISOString(),
      sequenceNumber: draft.sequenceNumber,
      payload,
    });
    state = draft;
    broadcast(event);
    return event;
  }

  const handlers: Handlers = {
    join: () => copyJson({ ...state, serverTime: new Date().toISOString() }),
    leave: () => ({}),
    sync: () => ({ sequenceNumber: state.sequenceNumber }),
    assign: (request) => ({
      event: commitChange('assign', (draft) => assignCourt(draft, request)),
    }),
    move: (request) => ({ event: commitChange('move', (draft) => movePlayer(draft, request)) }),
    score: (request) => ({
      event: commitChange('score', (draft) => scoreGame(draft, 'score', request)),
    }),
    finish: (request) => ({
      event: commitChange('finish', (draft) => scoreGame(draft, 'finish', request)),
    }),
  };

  function getGame(gameId = 'game-1') {
    const game = state.games.find(({ id }) => id === gameId);
    if (!game) throw new Error(`gameId=${gameId} is not on the board`);
    return game;
  }

  return {
    getGame,
    getState: () => state,

    /** Throws a `RefusalError`. */
    handleRequest<Name extends OperationName>(name: Name, request: SocketOperations[Name][0]) {
      if (request.sessionId !== sessionId) throw new RefusalError('NOT_FOUND');
      return handlers[name](request);
    },

    /** Scores as another device would. */
    setScore(payload: Score, gameId = 'game-1') {
      handlers.score({ sessionId, gameId, version: getGame(gameId).version, payload });
    },

    /** Changes games, attendances, the session or the queue, as an HTTP route or a job would. */
    update: (change: (draft: BoardState) => void) => void commitChange('update', change),
  };
}

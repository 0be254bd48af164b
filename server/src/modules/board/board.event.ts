import { diffBoards, findScoreOnlyGame } from './board.diff.js';
import { boardChangesSchema, type BoardChanges, type BoardEvent } from './board.schema.js';
import type { Board } from './board.state.js';
import { computeQueue } from './queue.js';

export type EventSource = Pick<BoardEvent, 'type' | 'gameId' | 'by'>;

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

export function createBoardEvent(
  previous: Board,
  next: Board,
  source: EventSource,
  now: Date,
): BoardEvent {
  const diff = diffBoards(previous, next);
  const scoredGame = findScoreOnlyGame(diff);
  const game =
    scoredGame ?? (source.gameId === null ? diff.games[0]?.next : next.games[source.gameId]);
  const changes: BoardChanges = scoredGame
    ? { score: scoredGame }
    : {
        session: diff.isSessionChanged ? next.session : undefined,
        teams: diff.areTeamsChanged ? next.teams : undefined,
        players: omitIfEmpty(diff.players),
        attendances: omitIfEmpty(diff.attendances),
        games: omitIfEmpty(diff.games.map((change) => change.next)),
        deletedUserIds: omitIfEmpty(diff.deletedUserIds),
        deletedGameIds: omitIfEmpty(diff.deletedGameIds),
        queue: computeQueue(next, now),
      };
  return {
    type: source.type,
    sessionId: next.session.id,
    gameId: game?.id ?? null,
    version: game?.version ?? 0,
    by: source.by,
    at: now,
    sequenceNumber: next.sequenceNumber,
    // Parsing drops every column that the schema does not list.
    payload: boardChangesSchema.parse(changes),
  };
}

import { onTestFinished } from 'vitest';
import type { BoardEvent } from '../../src/modules/board/board.schema.js';
import { connectSocket, listenToBoard, sendRequest } from './device.js';
import { getItem } from './getItem.js';
import { createScorer, getGameOnCourt } from './scorer.js';
import type { Club, ClubPlan } from './seedClubs.js';
import { startServerProcess, type ServerProcess } from './serverProcess.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

// Everything that these functions create is removed when the current test ends.

/** Two games on court and four players waiting. */
export const TEST_CLUB: ClubPlan = {
  memberCount: 12,
  attendeeCount: 12,
  courtCount: 2,
  sessionCount: 1,
  finishedGamesPerSession: 0,
};

export type Device = Awaited<ReturnType<typeof openBoard>>;

export async function createTestDatabase() {
  const temporaryDatabase = await createTemporaryDatabase();
  onTestFinished(() => temporaryDatabase.drop());
  return temporaryDatabase;
}

export async function startTestProcess(environment: Record<string, string>) {
  const server = await startServerProcess(environment);
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return server;
}

/** Connects a member to the club's live session. Index 0 is the owner. */
export async function openBoard(server: ServerProcess, club: Club, memberIndex = 0) {
  const member = getItem(club.members, memberIndex);
  const sessionId = club.liveSessionId;
  const socket = await connectSocket(server.url, member);
  onTestFinished(() => {
    socket.close();
  });
  const events: BoardEvent[] = [];
  listenToBoard(socket, (event) => events.push(event));
  const readSnapshot = () => sendRequest(socket, 'join', { sessionId });
  const snapshot = await readSnapshot();

  return {
    member,
    socket,
    events,
    readSnapshot,
    readGame: async (court: number) => getGameOnCourt(await readSnapshot(), court),
    async finishGame(court: number) {
      const { id: gameId, version } = getGameOnCourt(snapshot, court);
      const payload = { scoreA: 21, scoreB: 15 };
      return (await sendRequest(socket, 'finish', { sessionId, gameId, version, payload })).event;
    },
    /** Continues from the score that the court had when the board was opened. */
    createScorer: (court: number) =>
      createScorer(socket, sessionId, getGameOnCourt(snapshot, court)),
  };
}

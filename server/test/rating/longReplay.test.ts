import { asc, eq } from 'drizzle-orm';
import { it } from 'vitest';
import { games } from '../../src/db/schema.js';
import { voidFinishedGame } from '../../src/modules/game/game.service.js';
import { TEST_CLUB } from '../harness/fixtures.js';
import { getItem } from '../harness/getItem.js';
import { seedClub } from '../harness/seedClubs.js';
import { expectRatingsToEqualReplay } from '../support/ratings.js';
import { startTestServer } from '../support/server.js';

const { context } = await startTestServer();

it('replays a history that is longer than one batch', async () => {
  const { database } = context;
  const plan = { ...TEST_CLUB, memberCount: 100, sessionCount: 60, finishedGamesPerSession: 20 };
  const { members, closedSessionIds } = await seedClub(database, plan);
  const sessionId = getItem(closedSessionIds, 0);
  const firstGames = await database
    .select()
    .from(games)
    .where(eq(games.sessionId, sessionId))
    .orderBy(asc(games.finishedAt));
  const { id: gameId, version } = getItem(firstGames, 0);

  await voidFinishedGame(context, getItem(members, 0).userId, { sessionId, gameId, version });

  await expectRatingsToEqualReplay(database);
});

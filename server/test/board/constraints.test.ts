import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { games, memberships, type GameRow } from '../../src/db/schema.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();
const { database } = server;

describe('the database refuses', () => {
  it.each<[string, string, (session: TestSession) => Partial<GameRow>]>([
    ['two games on a court', 'games_one_active_per_court', () => ({ court: 1 })],
    [
      'a player on two courts',
      'active_players_one_game_per_player',
      (session) => ({ sideA: session.getIds(0) }),
    ],
    ['a player on both sides', 'games_sides_disjoint', (session) => ({ sideA: session.getIds(3) })],
    ['a negative score', 'games_score_range', () => ({ scoreA: -1 })],
  ])('%s', async (_, constraint, getChanges) => {
    const session = await TestSession.create(server, { gameType: 'singles' });
    await session.startGame([0, 1], 1);
    const { id } = await session.startGame([2, 3], 2);
    await expect(
      database.update(games).set(getChanges(session)).where(eq(games.id, id)),
    ).rejects.toMatchObject({ cause: { constraint } });
  });

  it('two owners of a group', async () => {
    const session = await TestSession.create(server, { players: 1 });
    await expect(
      database
        .update(memberships)
        .set({ role: 'owner' })
        .where(eq(memberships.groupId, session.group.id)),
    ).rejects.toMatchObject({ cause: { constraint: 'memberships_one_owner' } });
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { redeemReceipt } from '../../src/modules/premium/premium.service.js';
import { expectError } from '../support/assertions.js';
import type { TestClient } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();
const { clock } = server;

function createReceipt(days: number, subscriptionId: string = randomUUID()) {
  return `fake|${subscriptionId}|${clock.getTimeAfter({ days }).toISOString()}`;
}

function postReceipt(user: TestClient, receipt: string) {
  return user.call('redeemReceipt', { body: { receipt } });
}

describe('a receipt', () => {
  it('grants premium until its end', async () => {
    const user = await server.createUser();
    expect((await postReceipt(user, createReceipt(30))).isPremium).toBe(true);
    clock.advance({ days: 30 });
    expect((await user.call('getUser')).isPremium).toBe(false);
  });

  it('that the store refuses grants nothing', async () => {
    const user = await server.createUser();
    await expectError(postReceipt(user, 'unknown'), 'RECEIPT_INVALID');
    expect((await user.call('getUser')).premiumUntil).toBeNull();
  });

  it('cannot be shared with another account', async () => {
    const receipt = createReceipt(30);
    await postReceipt(await server.createUser(), receipt);
    await expectError(postReceipt(await server.createUser(), receipt), 'RECEIPT_IN_USE');
  });

  it('that is older never shortens the entitlement', async () => {
    const user = await server.createUser();
    const { premiumUntil } = await postReceipt(user, createReceipt(60, user.id));
    expect(await postReceipt(user, createReceipt(30, user.id))).toMatchObject({ premiumUntil });
  });

  it('is refused by a server without a store adapter', async () => {
    const { id } = await server.createUser();
    const context = { ...server.context, receiptVerifier: null };
    await expectError(redeemReceipt(context, id, createReceipt(30)), 'PURCHASES_UNAVAILABLE');
  });
});

describe('analysis', () => {
  /** Player 0 loses the first five games against player 1 and wins the rest against player 2. */
  async function playGames(gameCount: number) {
    const session = await TestSession.create(server, { gameType: 'singles', players: 3 });
    for (let index = 0; index < gameCount; index++) {
      await session.recordGame(index < 5 ? [1, 0] : [0, 2]);
    }
    return session;
  }

  it('is empty before the first game', async () => {
    expect(await (await server.createUser()).call('getAnalysis')).toMatchObject({
      gameCount: 0,
      winRate: null,
      timeline: [],
    });
  });

  it('shows a game from the side of the player', async () => {
    const session = await TestSession.create(server);
    await session.playGame([0, 1, 2, 3], [21, 15]);
    const loser = session.getPlayer(2);
    expect((await loser.call('listPlayedGames')).items).toMatchObject([
      { pointsFor: 15, pointsAgainst: 21, ratingChange: -12 },
    ]);
    expect(await loser.call('getAnalysis')).toMatchObject({
      timeline: [{ winRate: 0, rating: 1488 }],
      sessions: [{ sessionId: session.id, gameCount: 1 }],
      partners: [{ player: { displayName: 'Player 3' }, losses: 1 }],
      opponents: [{ losses: 1 }, { losses: 1 }],
    });
  });

  it('covers only the last 10 games of a free user, in the aggregates too', async () => {
    const player = (await playGames(15)).getPlayer(0);
    expect(await player.call('getAnalysis')).toMatchObject({
      isLimited: true,
      totalGameCount: 15,
      gameCount: 10,
      winRate: 1,
      timeline: { length: 10 },
      opponents: [{ player: { displayName: 'Player 2' } }],
    });
  });

  it('gives a free user no older games on a later page', async () => {
    const player = (await playGames(15)).getPlayer(0);
    expect(await player.call('listPlayedGames')).toMatchObject({
      items: { length: 10 },
      nextOffset: null,
    });
    expect((await player.call('listPlayedGames', { offset: 10 })).items).toEqual([]);
  });

  it('hides the older games on expiry and brings them back on renewal', async () => {
    const player = (await playGames(15)).getPlayer(0);
    await postReceipt(player, createReceipt(30, player.id));
    const premiumAnalysis = await player.call('getAnalysis');
    expect(premiumAnalysis).toMatchObject({ isLimited: false, wins: 10, losses: 5 });
    clock.advance({ days: 31 });
    expect((await player.call('getAnalysis')).gameCount).toBe(10);
    await postReceipt(player, createReceipt(30, player.id));
    expect(await player.call('getAnalysis')).toEqual(premiumAnalysis);
  });

  it('pages through every game of a premium user', async () => {
    const player = (await playGames(32)).getPlayer(0);
    await postReceipt(player, createReceipt(30));
    const firstPage = await player.call('listPlayedGames');
    const secondPage = await player.call('listPlayedGames', { offset: firstPage.nextOffset });
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(32);
    expect(secondPage.nextOffset).toBeNull();
  });
});
